import { useEffect, useMemo, useRef } from 'react';
import { withTiming } from 'react-native-reanimated';
import {
  useViewport,
  type ViewportController,
} from '../../../components/viewport';
import { confineTransform } from '../../../components/viewport/confineTransform';
import { centerOnPoint } from '../../../components/viewport/transform';
import { useLatestCallback } from '../../../hooks/useLatestCallback';
import { usePlatform } from '../../../hooks/usePlatform';
import type { Point, Size } from '../../../models/geometry';

/** The image's longer side in canvas units, whatever its resolution. It exceeds any phone's width. */
const CONTENT_LENGTH = 1024;
const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_ZOOM_FACTOR = 2.5;
const FITTED_SCALE_TOLERANCE = 1.05;

interface ImageViewport {
  viewport: ViewportController;
  contentSize: Size;
  /** A double tap zooms in on `point`, or back out. */
  handleTap: (point: Point) => void;
}

export function useImageViewport(aspectRatio: number): ImageViewport {
  const { clock } = usePlatform();
  const lastTapTimeRef = useRef(0);
  const contentSize = useMemo(
    () => ({
      w: CONTENT_LENGTH * Math.min(1, aspectRatio),
      h: CONTENT_LENGTH / Math.max(1, aspectRatio),
    }),
    [aspectRatio],
  );
  const viewport = useViewport({
    contentBounds: { x: 0, y: 0, ...contentSize },
    confinedSize: contentSize,
    minScale: 1,
    padding: 0,
  });
  const { transform, size, scaleRange } = viewport;

  const fitToContent = useLatestCallback(viewport.fitToContent);
  useEffect(fitToContent, [fitToContent, size?.w, size?.h]);

  function toggleZoom(point: Point, viewSize: Size): void {
    if (transform.get().scale > scaleRange.min * FITTED_SCALE_TOLERANCE) {
      fitToContent();
      return;
    }
    const centered = centerOnPoint(
      point,
      viewSize,
      scaleRange.min * DOUBLE_TAP_ZOOM_FACTOR,
    );
    transform.set(
      withTiming({ ...confineTransform(centered, contentSize, viewSize) }),
    );
  }

  function handleTap(point: Point): void {
    const time = clock.getTime();
    const isDoubleTap = time - lastTapTimeRef.current < DOUBLE_TAP_INTERVAL_MS;
    lastTapTimeRef.current = isDoubleTap ? 0 : time;
    if (isDoubleTap && size) {
      toggleZoom(point, size);
    }
  }

  return { viewport, contentSize, handleTap };
}
