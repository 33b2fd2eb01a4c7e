import { readFile, readFileRes } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import { loadBundledTutorials } from '../../content/tutorials';
import { BUNDLED_FILES } from '../../content/tutorials/files';
import { fetchBase64 } from '../../src/platform/native/fetchBase64';
import { nativeBundledVideos } from '../../src/platform/native/nativeBundledVideos';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  readFile: jest.fn(),
  readFileRes: jest.fn(),
}));
jest.mock('../../src/platform/native/fetchBase64', () => ({
  fetchBase64: jest.fn(),
}));

function readVideoAt(uri: string) {
  jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({ uri });
  return nativeBundledVideos.readVideo('/tutorials/boards.mp4');
}

test('reads a raw resource in an Android release', async () => {
  await readVideoAt('content_tutorials_boards');

  expect(readFileRes).toHaveBeenCalledWith(
    'content_tutorials_boards.mp4',
    'base64',
  );
});

test('reads a file at its decoded path in an iOS release', async () => {
  await readVideoAt('file:///My%20App.app/boards.mp4');

  expect(readFile).toHaveBeenCalledWith(
    'file:///My App.app/boards.mp4',
    'base64',
  );
});

test('downloads from Metro in a debug build', async () => {
  await readVideoAt('http://localhost:8081/boards.mp4');

  expect(fetchBase64).toHaveBeenCalledWith('http://localhost:8081/boards.mp4');
});

test('returns null for a video that is not in the app', async () => {
  expect(await nativeBundledVideos.readVideo('/tutorials/new.mp4')).toBeNull();
});

test('bundles the video and thumbnail of every tutorial', () => {
  const urls = loadBundledTutorials().flatMap(entry => [
    entry.videoUrl,
    entry.thumbnailUrl,
  ]);

  expect(Object.keys(BUNDLED_FILES).sort()).toEqual(urls.sort());
});
