import { expandFrame, type Frame, type Size } from '../../models/geometry';

/** In canvas units. */
const EXPORT_MARGIN = 32;
const PREFERRED_SCALE = 3;
/** In pixels. It bounds the bitmap at 64 MB, and every phone can show a texture of this size. */
const MAX_SIDE_LENGTH = 4096;

export interface ExportLayout {
  /** The exported part of the canvas. */
  frame: Frame;
  /** Pixels per canvas unit. */
  scale: number;
  pixelSize: Size;
}

export function getExportLayout(contentBounds: Frame): ExportLayout {
  const frame = expandFrame(contentBounds, EXPORT_MARGIN);
  const scale = Math.min(
    PREFERRED_SCALE,
    MAX_SIDE_LENGTH / Math.max(frame.w, frame.h),
  );
  const convertToPixels = (length: number): number =>
    Math.max(1, Math.round(length * scale));
  return {
    frame,
    scale,
    pixelSize: { w: convertToPixels(frame.w), h: convertToPixels(frame.h) },
  };
}
