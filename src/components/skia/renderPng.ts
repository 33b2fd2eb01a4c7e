import { ImageFormat, Skia, type SkCanvas } from '@shopify/react-native-skia';
import type { Frame } from '../../models/geometry';
import { getExportLayout } from '../viewport/exportLayout';

/** Renders off screen. `drawContent` draws in canvas coordinates. */
export function renderPng(
  contentBounds: Frame,
  backgroundColor: string,
  drawContent: (canvas: SkCanvas) => void,
): Uint8Array {
  const { frame, scale, pixelSize } = getExportLayout(contentBounds);
  const surface = Skia.Surface.Make(pixelSize.w, pixelSize.h);
  if (surface === null) {
    throw new Error(
      `Cannot allocate a surface: width=${pixelSize.w}, height=${pixelSize.h}`,
    );
  }
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(backgroundColor));
    canvas.scale(scale, scale);
    canvas.translate(-frame.x, -frame.y);
    drawContent(canvas);
    surface.flush();
    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(ImageFormat.PNG);
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
