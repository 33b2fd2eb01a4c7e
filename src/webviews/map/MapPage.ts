import * as L from 'leaflet';
import {
  getCoordinateBounds,
  getNearestLongitude,
  MAX_MAP_LATITUDE,
  normalizeCoordinates,
  type Coordinates,
} from '../../models/coordinates';
import { BaseLayer, MAX_ZOOM } from './BaseLayer';
import { dragMarker, waitForLongPress } from './gestures';
import { LabelLayer } from './LabelLayer';
import type { MapData } from './MapData';
import { PinLayer } from './PinLayer';
import type { PinMarker } from './PinMarker';
import type { HostMessage, PageMessage } from './protocol';
import { ScreenSpace } from './ScreenSpace';

const WORLD_CENTER: L.LatLngTuple = [25, 15];
const WORLD_ZOOM = 1.75;
const MAX_FIT_ZOOM = 17;
/** Shows the coasts and cities around a single pin. */
const SINGLE_PIN_ZOOM = 7;
/** Leaflet cannot limit the latitude alone, so the longitude's limit is 100 turns. */
const MAX_PAN_LONGITUDE = 36_000;

const SCALE_BAR_BOUNDS = L.bounds([0, 0], [120, 40]);

const FIT_PADDING: L.FitBoundsOptions = {
  paddingTopLeft: [48, 72],
  paddingBottomRight: [72, 48],
};
/** The app draws the selected pin's card over the bottom of the page. */
const SELECTION_PADDING: L.PanInsideOptions = {
  paddingTopLeft: [32, 56],
  paddingBottomRight: [32, 176],
};

function convertToCoordinates({ lat, lng }: L.LatLng): Coordinates {
  return normalizeCoordinates({ lat, lon: lng });
}

export class MapPage {
  private readonly map: L.Map;
  private readonly pinLayer: PinLayer;
  private readonly labelLayer: LabelLayer;
  private readonly sendMessage: (message: PageMessage) => void;
  private readonly canAnimate = !matchMedia('(prefers-reduced-motion: reduce)')
    .matches;
  /** A browser can follow a long press with a click. */
  private isClickIgnored = false;

  constructor(
    container: HTMLElement,
    data: MapData,
    sendMessage: (message: PageMessage) => void,
  ) {
    this.sendMessage = sendMessage;
    this.map = L.map(container, {
      center: WORLD_CENTER,
      zoom: WORLD_ZOOM,
      minZoom: 0,
      maxZoom: MAX_ZOOM,
      zoomSnap: 0,
      maxBounds: [
        [-MAX_MAP_LATITUDE, -MAX_PAN_LONGITUDE],
        [MAX_MAP_LATITUDE, MAX_PAN_LONGITUDE],
      ],
      maxBoundsViscosity: 1,
      bounceAtZoomLimits: false,
      zoomAnimation: this.canAnimate,
      inertia: this.canAnimate,
      fadeAnimation: false,
      attributionControl: false,
      zoomControl: false,
      tapHold: false,
      trackResize: false,
    });
    const baseLayer = new BaseLayer(data.layers);
    this.pinLayer = new PinLayer(this.map, pinId =>
      sendMessage({ type: 'selectPin', pinId }),
    );
    this.labelLayer = new LabelLayer(this.map, data.labels);
    L.control.scale({ position: 'topleft', imperial: false }).addTo(this.map);

    this.map.on('moveend', () => this.handleViewChange());
    this.map.on('click', ({ latlng }) => this.handleClick(latlng));
    // A page can load before its view has a size, and the window reports no first resize.
    new ResizeObserver(() => this.map.invalidateSize()).observe(container);
    this.map.on('resize', ({ oldSize }) => {
      if (oldSize.x === 0 || oldSize.y === 0) {
        this.fitPins(false);
      }
    });
    container.addEventListener('contextmenu', event => event.preventDefault());
    container.addEventListener(
      'pointerdown',
      event => this.handlePointerDown(event),
      { capture: true },
    );
    document.fonts.addEventListener('loadingdone', () => this.layOutLabels());
    // The theme arrives as variables on the root element, which a canvas does not follow.
    new MutationObserver(() => {
      baseLayer.remove().addTo(this.map);
      this.layOutLabels();
    }).observe(document.documentElement, { attributeFilter: ['style'] });
  }

  handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'setPins': {
        const previousSelection = this.pinLayer.findSelectedMarker();
        this.pinLayer.setPins(message);
        this.layOutLabels();
        const selection = this.pinLayer.findSelectedMarker();
        if (
          selection &&
          selection !== previousSelection &&
          !selection.isDragging
        ) {
          this.revealPosition(selection.getLatLng());
        }
        break;
      }
      case 'fitPins':
        this.fitPins(message.isAnimated && this.canAnimate);
        break;
      case 'changeZoom':
        this.map.setZoom(Math.round(this.map.getZoom() + message.delta));
        break;
    }
  }

  private fitPins(animate: boolean): void {
    const { map } = this;
    const pins = this.pinLayer.listPins();
    map.stop();
    if (pins.length === 0 || map.getSize().x === 0 || map.getSize().y === 0) {
      map.setView(WORLD_CENTER, WORLD_ZOOM, { animate });
      return;
    }
    const { south, north, west, east } = getCoordinateBounds(pins);
    const nearestWest = getNearestLongitude(west, map.getCenter().lng);
    const bounds = L.latLngBounds(
      [south, nearestWest],
      [north, nearestWest + east - west],
    );
    if (south === north && west === east) {
      map.setView(bounds.getCenter(), SINGLE_PIN_ZOOM, { animate });
    } else {
      map.fitBounds(bounds, { ...FIT_PADDING, maxZoom: MAX_FIT_ZOOM, animate });
    }
  }

  private revealPosition(position: L.LatLng): void {
    const { map, canAnimate: animate } = this;
    if (map.getBounds().contains(position)) {
      map.panInside(position, { ...SELECTION_PADDING, animate });
    } else {
      map.panTo(position, { animate });
    }
  }

  private layOutLabels(): void {
    const space = new ScreenSpace(this.map.getSize());
    space.occupyBounds(SCALE_BAR_BOUNDS);
    this.pinLayer.layOutPins(space);
    this.labelLayer.layOutLabels(space);
  }

  private handleViewChange(): void {
    this.layOutLabels();
    this.sendMessage({
      type: 'moveView',
      center: convertToCoordinates(this.map.getCenter()),
    });
  }

  private handleClick(position: L.LatLng): void {
    if (!this.isClickIgnored) {
      this.sendMessage({
        type: 'pressMap',
        coordinates: convertToCoordinates(position),
      });
    }
  }

  /** Only the selected pin drags at once, so that panning over other pins moves none of them. */
  private handlePointerDown(event: PointerEvent): void {
    if (!event.isPrimary) {
      return;
    }
    this.isClickIgnored = false;
    const marker = this.pinLayer.findMarkerByNode(event.target as Node);
    if (marker?.isSelected) {
      this.dragPin(marker, event);
      return;
    }
    waitForLongPress(event, () => {
      this.isClickIgnored = true;
      if (marker) {
        this.dragPin(marker, event);
        this.sendMessage({ type: 'selectPin', pinId: marker.pin.id });
      } else {
        const position = this.map.mouseEventToLatLng(event);
        this.sendMessage({
          type: 'longPressMap',
          coordinates: convertToCoordinates(position),
        });
      }
    });
  }

  private dragPin(marker: PinMarker, event: PointerEvent): void {
    marker.setDragging(true);
    dragMarker(this.map, marker, event, isDropped => {
      marker.setDragging(false);
      if (isDropped) {
        const coordinates = convertToCoordinates(marker.getLatLng());
        // The pin stays where it was dropped while the app saves the move.
        marker.pin = { ...marker.pin, ...coordinates };
        this.isClickIgnored = true;
        this.sendMessage({
          type: 'movePin',
          pinId: marker.pin.id,
          coordinates,
        });
      }
      this.layOutLabels();
    });
  }
}
