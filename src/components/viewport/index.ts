export { SelectionActionBar, type SelectionAction } from './SelectionActionBar';
export { SelectionHandles } from './SelectionHandles';
export type { ViewportTool } from './touchTracking';
export { convertFrameToScreen, convertToCanvas } from './transform';
export { useFrameTool, type FrameItem, type FrameTool } from './useFrameTool';
export { useViewport, type ViewportController } from './useViewport';
export { Viewport } from './Viewport';
export { ViewportLayer } from './ViewportLayer';
export { ZoomChip } from './ZoomChip';
