import type { DataObject } from '../models/records';
import type { EditActions } from '../services/editing/EditActions';

/** An editor renders `DocumentLayout` or `FullScreenLayout` as its root, and passes these on. */
export interface EditorProps<Body = unknown> {
  /** The draft: the stored object with the unsaved edits. */
  object: DataObject<Body>;
  /** The same instance for the whole visit. */
  session: EditActions<Body>;
}
