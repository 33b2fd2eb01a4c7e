import type { BundledVideos } from '../../src/platform/BundledVideos';

// Inlined, so that they play while the browser is offline, as they do on a phone.
const dataUrls = import.meta.glob<string | undefined>(
  '../../content/tutorials/*.mp4',
  { eager: true, import: 'default', query: '?inline' },
);

export const browserBundledVideos: BundledVideos = {
  readVideo: async videoUrl =>
    dataUrls[`../../content${videoUrl}`]?.split(',')[1] ?? null,
};
