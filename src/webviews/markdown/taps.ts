import type { SendToHost } from './protocol';

export function findControl({ target }: Event): HTMLElement | null {
  return target instanceof Element
    ? target.closest('[data-url], [data-target], .checkbox')
    : null;
}

/** Handles taps on the links and checkboxes of both views. */
export function listenForTaps(
  sendMessage: SendToHost,
  toggleTask: (checkbox: HTMLElement) => void,
): void {
  // Otherwise the tap also moves the cursor and opens the keyboard.
  function preventFocus(event: Event): void {
    if (findControl(event)) {
      event.preventDefault();
      event.stopPropagation();
    }
  }

  function activateControl(event: Event): void {
    const control = findControl(event);
    if (control?.dataset.url) {
      sendMessage({ type: 'openUrl', url: control.dataset.url });
    } else if (control?.dataset.target) {
      sendMessage({ type: 'openLink', target: control.dataset.target });
    } else if (control) {
      toggleTask(control);
    }
  }

  document.addEventListener('mousedown', preventFocus, { capture: true });
  document.addEventListener('click', activateControl);
}
