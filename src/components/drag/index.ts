export { DragArea } from './DragArea';
export { DragScrollView } from './DragScrollView';
export { DropCell } from './DropCell';
export {
  DropList,
  type DropListHandle,
  type DropListItemInfo,
} from './DropList';
export { SortableList, type SortableItemInfo } from './SortableList';
export type { DropEvent, DropPosition } from './types';
export {
  createMoveAccessibilityProps,
  useMoveActions,
  type MoveAction,
} from './useMoveActions';
