import { useMemo, useState } from 'react';
import {
  Easing,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import {
  getDistance,
  type Frame,
  type Point,
  type Size,
} from '../../models/geometry';
import {
  centerOnPoint,
  convertToCanvas,
  fitBounds,
  IDENTITY_TRANSFORM,
  panToFrame,
  type ScaleRange,
  type ViewportTransform,
} from './transform';

const TIMING_CONFIG = { duration: 240, easing: Easing.out(Easing.cubic) };

interface ViewportOptions {
  /** In canvas coordinates, or null for an empty canvas. The first layout fits it. */
  contentBounds: Frame | null;
  /** It is lowered when the content needs a smaller scale to fit. */
  minScale?: number;
  maxScale?: number;
  /** Content that needs a smaller scale to fit opens at this one, partly off screen. */
  minInitialScale?: number;
  /** Screen points around fitted content. */
  padding?: number;
  /** Must be memoised. Gestures keep content of this size, at the canvas origin, on screen. */
  confinedSize?: Size;
}

type ContentTransform = [
  { translateX: number },
  { translateY: number },
  { scale: number },
];

export interface ViewportController {
  transform: SharedValue<ViewportTransform>;
  /** `transform` in the form that a Skia `Group` takes. */
  contentTransform: DerivedValue<ContentTransform>;
  scaleRange: ScaleRange;
  confinedSize: Size | undefined;
  /** Null before the first layout. */
  size: Size | null;
  updateSize: (size: Size) => void;
  fitToContent: () => void;
  /** Shows the content as the first layout does. */
  resetTransform: () => void;
  /** Fits the content, or zooms to 100% when it is already fitted. */
  toggleZoom: () => void;
  /** Pans until `frame` is within the top `heightFraction` of the viewport. */
  revealFrame: (frame: Frame, heightFraction?: number) => void;
  getVisibleCenter: () => Point;
}

export function useViewport({
  contentBounds,
  minScale = 0.25,
  maxScale = 4,
  minInitialScale = 0,
  padding = 24,
  confinedSize,
}: ViewportOptions): ViewportController {
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const [size, setSize] = useState<Size | null>(null);
  const contentTransform = useDerivedValue((): ContentTransform => {
    const { x, y, scale } = transform.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  function getFittedTransform(
    viewportSize: Size | null,
    minFittedScale?: number,
  ): ViewportTransform {
    return contentBounds && viewportSize
      ? fitBounds(contentBounds, viewportSize, padding, minFittedScale)
      : IDENTITY_TRANSFORM;
  }

  const fittedTransform = getFittedTransform(size);
  const lowestScale = Math.min(minScale, fittedTransform.scale);
  const scaleRange = useMemo(
    () => ({ min: lowestScale, max: maxScale }),
    [lowestScale, maxScale],
  );

  function animateTransform({ x, y, scale }: ViewportTransform): void {
    transform.set(withTiming({ x, y, scale }, TIMING_CONFIG));
  }

  function getVisibleCenter(): Point {
    const { w, h } = size ?? { w: 0, h: 0 };
    return convertToCanvas({ x: w / 2, y: h / 2 }, transform.get());
  }

  return {
    transform,
    contentTransform,
    scaleRange,
    confinedSize,
    size,
    getVisibleCenter,
    updateSize(nextSize) {
      if (size === null) {
        transform.set(getFittedTransform(nextSize, minInitialScale));
      }
      setSize(nextSize);
    },
    fitToContent: () => animateTransform(fittedTransform),
    resetTransform: () =>
      animateTransform(getFittedTransform(size, minInitialScale)),
    toggleZoom() {
      const isFitted = getDistance(transform.get(), fittedTransform) < 1;
      animateTransform(
        isFitted && size
          ? centerOnPoint(getVisibleCenter(), size, 1)
          : fittedTransform,
      );
    },
    revealFrame(frame, heightFraction = 1) {
      if (size) {
        animateTransform(
          panToFrame(
            transform.get(),
            frame,
            { w: size.w, h: size.h * heightFraction },
            padding,
          ),
        );
      }
    },
  };
}
