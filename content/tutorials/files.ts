import automationsVideo from './automations.mp4';
import automationsThumbnail from './automations.png';
import boardsVideo from './boards.mp4';
import boardsThumbnail from './boards.png';
import firstUniverseVideo from './first-universe.mp4';
import firstUniverseThumbnail from './first-universe.png';
import linksVideo from './links.mp4';
import linksThumbnail from './links.png';
import queriesVideo from './queries.mp4';
import queriesThumbnail from './queries.png';
import tablesVideo from './tables.mp4';
import tablesThumbnail from './tables.png';

/** Asset ids or URLs, by path on the server. The JavaScript bundle holds none of the files' bytes. */
export const BUNDLED_FILES: Partial<Record<string, number | string>> = {
  '/tutorials/automations.mp4': automationsVideo,
  '/tutorials/automations.png': automationsThumbnail,
  '/tutorials/boards.mp4': boardsVideo,
  '/tutorials/boards.png': boardsThumbnail,
  '/tutorials/first-universe.mp4': firstUniverseVideo,
  '/tutorials/first-universe.png': firstUniverseThumbnail,
  '/tutorials/links.mp4': linksVideo,
  '/tutorials/links.png': linksThumbnail,
  '/tutorials/queries.mp4': queriesVideo,
  '/tutorials/queries.png': queriesThumbnail,
  '/tutorials/tables.mp4': tablesVideo,
  '/tutorials/tables.png': tablesThumbnail,
};
