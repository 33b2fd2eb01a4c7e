import { BUNDLED_FILES } from '../../content/tutorials/files';

// The browser keeps an image in memory while an element refers to it.
const images: HTMLImageElement[] = [];

/** Lets the tutorials' thumbnails show while the browser is offline, as they do on a phone. */
export function preloadThumbnails(): void {
  for (const [path, url] of Object.entries(BUNDLED_FILES)) {
    if (path.endsWith('.png')) {
      images.push(Object.assign(new Image(), { src: url }));
    }
  }
}
