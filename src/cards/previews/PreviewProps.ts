import type { DataObject } from '../../models/records';

/** More lines than this do not fit on a card. */
export const MAX_PREVIEW_LINES = 20;

/** A preview is read-only, fills its parent and uses no web view. */
export interface PreviewProps<Body = unknown> {
  object: DataObject<Body>;
}
