import type { SendToHost } from './protocol';

/** Asks the app for a stored image when its frame first scrolls into view. */
export class ImageLoader {
  private readonly dataUrls = new Map<string, string>();
  private readonly observer: IntersectionObserver;

  constructor(sendMessage: SendToHost) {
    this.observer = new IntersectionObserver(entries => {
      for (const { target, isIntersecting } of entries) {
        const assetKey = target.getAttribute('data-pending-asset');
        if (isIntersecting && assetKey !== null) {
          this.observer.unobserve(target);
          sendMessage({ type: 'requestImage', assetKey });
        }
      }
    });
  }

  /** The image replaces the placeholder in `frame`, whose text becomes its description. */
  loadImage(frame: HTMLElement, assetKey: string): void {
    const dataUrl = this.dataUrls.get(assetKey);
    if (dataUrl === undefined) {
      frame.dataset.pendingAsset = assetKey;
      this.observer.observe(frame);
      return;
    }
    const placeholders = Array.from(frame.children);
    const image = new Image();
    image.alt = frame.textContent ?? '';
    // A web view cannot decode every format that the app stores.
    image.onerror = () => frame.replaceChildren(...placeholders);
    image.src = dataUrl;
    delete frame.dataset.pendingAsset;
    frame.replaceChildren(image);
  }

  setImage(assetKey: string, dataUrl: string): void {
    this.dataUrls.set(assetKey, dataUrl);
    document
      .querySelectorAll<HTMLElement>(
        `[data-pending-asset="${CSS.escape(assetKey)}"]`,
      )
      .forEach(frame => this.loadImage(frame, assetKey));
  }
}
