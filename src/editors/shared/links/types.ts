import type { RelatedObject } from '../../../models/links';
import type { Link } from '../../../models/records';
import type { NewObjectParams } from '../../../navigation/types';

/** The object whose relations are shown. It may not be stored yet. */
export type PanelObject = RelatedObject;

export interface LinksPanelProps {
  object: PanelObject;
  /** Stores a new object. It is awaited before a link is written. */
  ensureStored: () => Promise<unknown>;
}

/** A page and a sheet respond to these differently. */
export interface RelationHandlers {
  onOpenObject: (objectId: string) => void;
  onOpenNewObject: (newObject: NewObjectParams) => void;
  onLinkDeleted: (link: Link) => void;
}
