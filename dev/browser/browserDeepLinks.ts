import { MemoryDeepLinks } from '../shared/MemoryDeepLinks';

/** The page's `link` query parameter is the URL that launched the app. */
export const browserDeepLinks = new MemoryDeepLinks(
  new URLSearchParams(window.location.search).get('link'),
);
