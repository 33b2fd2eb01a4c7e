import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { loadBundledTutorials } from '../../content/tutorials';
import { readCatalogue } from '../../dev/memoryServer/content';
import { tutorialEntrySchema } from '../../src/models/tutorials';

const DIRECTORY = path.join(__dirname, '../../content/tutorials');
const entries = tutorialEntrySchema.array().parse(loadBundledTutorials());

function readFile(url: string) {
  return readFileSync(path.join(DIRECTORY, path.basename(url)));
}

/** The `mvhd` box of an MP4 holds its ticks per second, then its duration in ticks. */
function readDurationSeconds(video: Buffer) {
  const offset = video.indexOf('mvhd');
  return video.readUInt32BE(offset + 20) / video.readUInt32BE(offset + 16);
}

test('bundles every entry that the server lists', () => {
  expect(entries).toEqual(readCatalogue('tutorials').entries);
});

test('takes less than 6 MB', () => {
  const bytes = Buffer.concat(readdirSync(DIRECTORY).map(readFile));

  expect(bytes.length).toBeLessThan(6_000_000);
});

describe.each(entries)('$id', ({ durationSeconds, videoUrl }) => {
  const video = readFile(videoUrl);

  test('states the duration of its video', () => {
    expect(Math.floor(readDurationSeconds(video))).toBe(durationSeconds);
  });

  test('lasts 20 to 60 seconds', () => {
    expect(durationSeconds).toBeGreaterThanOrEqual(20);
    expect(durationSeconds).toBeLessThanOrEqual(60);
  });

  test('declares H.264 before its frames', () => {
    const header = video.subarray(0, video.indexOf('mdat'));

    expect(header.includes('avcC')).toBe(true);
  });
});
