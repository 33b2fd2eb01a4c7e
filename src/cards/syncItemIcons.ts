import type { IconName } from '../components';
import type { Rejection } from '../models/sync';

export const SYNC_ITEM_ICONS: Record<Rejection['kind'], IconName> = {
  universe: 'orbit',
  objectType: 'shape-outline',
  object: 'file-document-outline',
  link: 'link-variant',
  automation: 'lightning-bolt-outline',
  savedQuery: 'bookmark-outline',
  conflict: 'source-branch',
  image: 'image-outline',
};
