const DRAGGABLE_SELECTOR = '[data-testid="draggable-item"]';
const LIFTED_SELECTOR = '[data-testid="lifted-item"]';

function isItemLifted(): boolean {
  return document.querySelector(LIFTED_SELECTOR) !== null;
}

/**
 * On a phone, a touch on a draggable item scrolls or taps until the drag gesture
 * activates, and does neither afterwards. In a browser, Gesture Handler blocks
 * scrolling from the first touch and lets the final click through.
 */
export function emulateNativeDragGestures(): void {
  const style = document.createElement('style');
  style.textContent = `
    ${DRAGGABLE_SELECTOR} {
      touch-action: manipulation !important;
      overflow-anchor: none;
    }`;
  document.head.append(style);

  window.addEventListener(
    'touchmove',
    event => {
      if (event.cancelable && isItemLifted()) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
  window.addEventListener(
    'click',
    event => {
      const { target } = event;
      const isOnItem =
        target instanceof Element &&
        target.closest(DRAGGABLE_SELECTOR) !== null;
      if (isOnItem && isItemLifted()) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
