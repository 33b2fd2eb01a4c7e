function findEnclosingModal(target: EventTarget | null): Element | null {
  return target instanceof Element ? target.closest('[aria-modal]') : null;
}

/**
 * On a phone, a touch belongs to the view where it began. A browser ends it with a
 * click on whatever is under the finger, which closes a sheet that a long press opened.
 */
export function suppressClicksOnNewModals(): void {
  window.addEventListener(
    'touchend',
    event => {
      const { clientX, clientY } = event.changedTouches[0];
      const endElement = document.elementFromPoint(clientX, clientY);
      if (
        event.cancelable &&
        findEnclosingModal(endElement) !== findEnclosingModal(event.target)
      ) {
        event.preventDefault();
      }
    },
    { capture: true },
  );
}
