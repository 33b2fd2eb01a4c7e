import * as L from 'leaflet';
import { getNearestLongitude } from '../../models/coordinates';
import { PinMarker } from './PinMarker';
import type { HostMessage, PagePin } from './protocol';
import type { ScreenSpace } from './ScreenSpace';

export class PinLayer {
  private readonly map: L.Map;
  private readonly onPress: (pinId: string) => void;
  private readonly markersById = new Map<string, PinMarker>();

  constructor(map: L.Map, onPress: (pinId: string) => void) {
    this.map = map;
    this.onPress = onPress;
  }

  listPins(): PagePin[] {
    return this.listMarkers().map(marker => marker.pin);
  }

  findSelectedMarker(): PinMarker | undefined {
    return this.listMarkers().find(marker => marker.isSelected);
  }

  findMarkerByNode(node: Node): PinMarker | undefined {
    return this.listMarkers().find(marker =>
      marker.getElement()?.contains(node),
    );
  }

  setPins({
    pins,
    selectedPinId,
    defaultName,
  }: Extract<HostMessage, { type: 'setPins' }>): void {
    const pinIds = new Set(pins.map(pin => pin.id));
    for (const [pinId, marker] of this.markersById) {
      if (!pinIds.has(pinId)) {
        marker.remove();
        this.markersById.delete(pinId);
      }
    }
    for (const pin of pins) {
      const marker = this.markersById.get(pin.id) ?? this.addMarker(pin);
      marker.setPin(pin, pin.id === selectedPinId, defaultName);
    }
  }

  /** A label that does not fit in `space` is hidden, unless its pin is selected. */
  layOutPins(space: ScreenSpace): void {
    const placements = this.listMarkers()
      .sort((left, right) => Number(right.isSelected) - Number(left.isSelected))
      .map(marker => ({ marker, tip: this.positionMarker(marker) }))
      // Every label is measured before any is moved, which takes one reflow.
      .map(({ marker, tip }) => ({
        marker,
        tip,
        candidates: space.isNearView(tip) ? marker.listLabelBounds(tip) : [],
      }));
    for (const { marker, tip } of placements) {
      space.occupyBounds(marker.getPinBounds(tip));
    }
    for (const { marker, tip, candidates } of placements) {
      const bounds =
        space.findFreeBounds(candidates) ??
        (marker.isSelected ? candidates[0] : undefined);
      marker.setLabelOffset(bounds?.getTopLeft().subtract(tip));
      if (bounds) {
        space.occupyBounds(bounds);
      }
    }
  }

  /** Moves the marker to the copy of the world that is in view, and returns its point on the screen. */
  private positionMarker(marker: PinMarker): L.Point {
    if (!marker.isDragging) {
      const { lat, lon } = marker.pin;
      marker.setLatLng([
        lat,
        getNearestLongitude(lon, this.map.getCenter().lng),
      ]);
    }
    return this.map.latLngToContainerPoint(marker.getLatLng());
  }

  private addMarker(pin: PagePin): PinMarker {
    const marker = new PinMarker(pin).on('click', () => this.onPress(pin.id));
    this.markersById.set(pin.id, marker);
    return marker.addTo(this.map);
  }

  private listMarkers(): PinMarker[] {
    return [...this.markersById.values()];
  }
}
