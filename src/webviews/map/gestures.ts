import * as L from 'leaflet';

const LONG_PRESS_DELAY_MS = 400;
/** In points. A finger that moves less than this is still pressing. */
const MOVE_THRESHOLD = 8;
const EDGE_PAN_MARGIN = 32;
/** In points per frame. */
const EDGE_PAN_SPEED = 6;

interface PointerHandlers {
  onMove: (event: PointerEvent) => void;
  /** `isReleased` is false after a cancellation or a second finger. */
  onEnd: (isReleased: boolean) => void;
}

/** Calls `onMove` only after the pointer has passed `MOVE_THRESHOLD`. */
function trackPointer(
  start: PointerEvent,
  { onMove, onEnd }: PointerHandlers,
): void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  let hasMoved = false;

  function handleMove(event: PointerEvent): void {
    const distance = Math.hypot(
      event.clientX - start.clientX,
      event.clientY - start.clientY,
    );
    hasMoved ||= distance > MOVE_THRESHOLD;
    if (hasMoved) {
      onMove(event);
    }
  }

  function handleEnd(event: PointerEvent): void {
    controller.abort();
    onEnd(event.type === 'pointerup');
  }

  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', handleEnd, options);
  window.addEventListener('pointercancel', handleEnd, options);
  window.addEventListener('pointerdown', handleEnd, options);
}

export function waitForLongPress(
  start: PointerEvent,
  onLongPress: () => void,
): void {
  const timeoutId = setTimeout(onLongPress, LONG_PRESS_DELAY_MS);
  const cancelTimeout = (): void => clearTimeout(timeoutId);
  trackPointer(start, { onMove: cancelTimeout, onEnd: cancelTimeout });
}

function getEdgePan(position: number, length: number): number {
  if (position < EDGE_PAN_MARGIN) {
    return -EDGE_PAN_SPEED;
  }
  return position > length - EDGE_PAN_MARGIN ? EDGE_PAN_SPEED : 0;
}

/** Leaflet's own marker dragging cannot begin in the middle of a press. */
export function dragMarker(
  map: L.Map,
  marker: L.Marker,
  start: PointerEvent,
  onEnd: (isDropped: boolean) => void,
): void {
  const pointerOffset = map
    .latLngToContainerPoint(marker.getLatLng())
    .subtract(map.mouseEventToContainerPoint(start));
  let frameId: number | undefined;

  function followPointer(point: L.Point): void {
    marker.setLatLng(map.containerPointToLatLng(point.add(pointerOffset)));
    const size = map.getSize();
    const pan = L.point(
      getEdgePan(point.x, size.x),
      getEdgePan(point.y, size.y),
    );
    frameId = requestAnimationFrame(() => {
      if (pan.x !== 0 || pan.y !== 0) {
        map.panBy(pan, { animate: false });
        followPointer(point);
      }
    });
  }

  map.dragging.disable();
  trackPointer(start, {
    onMove(event) {
      cancelAnimationFrame(frameId ?? 0);
      followPointer(map.mouseEventToContainerPoint(event));
    },
    onEnd(isReleased) {
      const hasMoved = frameId !== undefined;
      cancelAnimationFrame(frameId ?? 0);
      map.dragging.enable();
      onEnd(isReleased && hasMoved);
    },
  });
}
