import { readFile, readFileRes } from '@dr.pogodin/react-native-fs';
import { Image } from 'react-native';
import { BUNDLED_FILES } from '../../../content/tutorials/files';
import type { BundledVideos } from '../BundledVideos';
import { fetchBase64 } from './fetchBase64';

export const nativeBundledVideos: BundledVideos = {
  async readVideo(videoUrl) {
    const assetId = BUNDLED_FILES[videoUrl];
    if (assetId === undefined) {
      return null;
    }
    const { uri } = Image.resolveAssetSource(assetId as number);
    // Metro serves the assets of a debug build.
    if (/^https?:/.test(uri)) {
      return fetchBase64(uri);
    }
    // An iOS release has them as files in the app's bundle.
    if (uri.startsWith('file:')) {
      return readFile(decodeURIComponent(uri), 'base64');
    }
    // An Android release has raw resources, and `uri` is a name without the extension.
    return readFileRes(`${uri}.mp4`, 'base64');
  },
};
