import * as L from 'leaflet';
import type { PagePin } from './protocol';

const PIN_SIZE = L.point(24, 30);
const SELECTED_PIN_SIZE = L.point(32, 40);
const LABEL_GAP = 3;

const PIN_SHAPE = `<svg viewBox="0 0 24 30" aria-hidden="true">
<path d="M12 29C8 23 2 17.5 2 11a10 10 0 0 1 20 0c0 6.5-6 12-10 18Z"/>
<circle cx="12" cy="11" r="3.5"/></svg>`;

/** A pin and its label. The element's origin is the tip of the pin. */
export class PinMarker extends L.Marker {
  pin: PagePin;
  isSelected = false;
  isDragging = false;
  private readonly button: HTMLElement;
  private readonly label: HTMLElement;

  constructor(pin: PagePin) {
    const content = document.createElement('div');
    super([pin.lat, pin.lon], {
      icon: L.divIcon({ html: content, className: '', iconSize: [0, 0] }),
      keyboard: false,
    });
    this.pin = pin;
    this.button = L.DomUtil.create('button', 'pin', content);
    this.button.innerHTML = PIN_SHAPE;
    this.label = L.DomUtil.create('span', 'pin-label', content);
    this.label.dir = 'auto';
    this.label.setAttribute('aria-hidden', 'true');
  }

  setPin(pin: PagePin, isSelected: boolean, defaultName: string): void {
    this.pin = pin;
    this.isSelected = isSelected;
    // Leaflet treats a string as HTML, so the label never passes through it.
    this.label.textContent = pin.label;
    this.button.setAttribute('aria-label', pin.label || defaultName);
    this.button.setAttribute('aria-pressed', String(isSelected));
    this.setZIndexOffset(isSelected ? 1000 : 0);
  }

  setDragging(isDragging: boolean): void {
    this.isDragging = isDragging;
    this.button.classList.toggle('dragging', isDragging);
  }

  getPinBounds(tip: L.Point): L.Bounds {
    const { x: width, y: height } = this.getPinSize();
    return L.bounds(tip.subtract([width / 2, height]), tip.add([width / 2, 0]));
  }

  /** Returns the possible bounds of the label: below, right of, above and left of the pin. */
  listLabelBounds(tip: L.Point): L.Bounds[] {
    if (this.pin.label === '') {
      return [];
    }
    const { offsetWidth: width, offsetHeight: height } = this.label;
    const pinSize = this.getPinSize();
    const sideX = pinSize.x / 2 + LABEL_GAP;
    const sideY = pinSize.x / 2 - pinSize.y - height / 2;
    return [
      tip.add([-width / 2, LABEL_GAP]),
      tip.add([sideX, sideY]),
      tip.add([-width / 2, -pinSize.y - LABEL_GAP - height]),
      tip.add([-sideX - width, sideY]),
    ].map(corner => L.bounds(corner, corner.add([width, height])));
  }

  /** `offset` is relative to the tip. Without one, the label is hidden. */
  setLabelOffset(offset: L.Point | undefined): void {
    this.label.style.visibility = offset ? 'visible' : 'hidden';
    if (offset) {
      L.DomUtil.setPosition(this.label, offset.round());
    }
  }

  private getPinSize(): L.Point {
    return this.isSelected ? SELECTED_PIN_SIZE : PIN_SIZE;
  }
}
