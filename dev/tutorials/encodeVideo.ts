import { execFile } from 'node:child_process';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { createOverlay } from './createOverlay';
import { CAPTION_BAND_HEIGHT, PIXEL_RATIO } from './format';
import { getTotalDuration, type Frame } from './frames';

const FONT_PATH = require.resolve(
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
);
const BAND_PIXELS = CAPTION_BAND_HEIGHT * PIXEL_RATIO;

const FILTERS = [
  'scale=out_range=tv:out_color_matrix=bt709',
  'format=yuv420p',
  `pad=iw:ih+${BAND_PIXELS}:0:${BAND_PIXELS}:0x1e1b4b`,
  'fps=25',
  'ass=overlay.ass:fontsdir=fonts',
];

// Both systems decode H.264 Main 4.0. `faststart` puts the index before the frames.
const OUTPUT_OPTIONS = {
  '-vf': FILTERS.join(','),
  '-c:v': 'libx264',
  '-profile:v': 'main',
  '-level': '4.0',
  '-preset': 'veryfast',
  '-crf': '23',
  '-colorspace': 'bt709',
  '-color_primaries': 'bt709',
  '-color_trc': 'iec61966-2-1',
  '-movflags': '+faststart',
};

function createFrameList(frames: readonly Frame[]): string {
  const entries = frames.map(
    ({ durationMs }, index) => `file ${index}.jpg\nduration ${durationMs}ms`,
  );
  // ffmpeg applies a duration only if another entry follows it.
  return [...entries, `file ${frames.length - 1}.jpg`].join('\n');
}

/** Writes its inputs and the MP4 into `workDirectory`, and returns the path of the MP4. */
export async function encodeVideo(
  frames: readonly Frame[],
  workDirectory: string,
): Promise<string> {
  const getPath = (name: string): string => path.join(workDirectory, name);
  await mkdir(getPath('fonts'), { recursive: true });
  await Promise.all([
    copyFile(FONT_PATH, getPath('fonts/caption.ttf')),
    writeFile(getPath('frames.txt'), createFrameList(frames)),
    writeFile(getPath('overlay.ass'), createOverlay(frames)),
    ...frames.map(({ image }, index) =>
      writeFile(getPath(`${index}.jpg`), image),
    ),
  ]);
  const options = {
    '-loglevel': 'error',
    '-f': 'concat',
    '-i': 'frames.txt',
    '-t': `${getTotalDuration(frames)}ms`,
    ...OUTPUT_OPTIONS,
  };
  await promisify(execFile)(
    'nice',
    ['-n', '5', 'ffmpeg', ...Object.entries(options).flat(), 'video.mp4'],
    { cwd: workDirectory },
  );
  return getPath('video.mp4');
}
