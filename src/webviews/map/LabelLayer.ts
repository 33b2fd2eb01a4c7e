import * as L from 'leaflet';
import {
  formatDecimalCoordinates,
  getNearestLongitude,
  normalizeCoordinates,
} from '../../models/coordinates';
import { listGraticuleDegrees } from './graticule';
import type { LabelKind, LabelRow, MapData } from './MapData';
import type { ScreenSpace } from './ScreenSpace';

/** Where two labels overlap, the kind that comes first is shown. */
const LABEL_KINDS: readonly LabelKind[] = [
  'country',
  'city',
  'ocean',
  'graticule',
];

const FONTS: Record<LabelKind, { style: string; sizeRem: number }> = {
  country: { style: '600', sizeRem: 0.6875 },
  city: { style: '400', sizeRem: 0.6875 },
  ocean: { style: 'italic 400', sizeRem: 0.8125 },
  graticule: { style: '400', sizeRem: 0.625 },
};

/** The number of zoom levels for which a country or an ocean is named. */
const AREA_ZOOM_RANGE = 4;
/** The free space around a label, in points. */
const LABEL_MARGIN = L.point(8, 7);
/** The distance from a city's dot to its name, as in `map.css`. */
const TEXT_OFFSET = 6;
const GRATICULE_LABEL_INTERVAL = 2;

function isAreaKind(kind: LabelKind): boolean {
  return kind === 'country' || kind === 'ocean';
}

/** An area's name is centred on `point`. Other labels start at it. */
function getLabelBounds(
  kind: LabelKind,
  point: L.Point,
  textSize: L.Point,
): L.Bounds {
  const center = isAreaKind(kind)
    ? point
    : point.add([TEXT_OFFSET + textSize.x / 2, 0]);
  const extent = textSize.divideBy(2).add(LABEL_MARGIN);
  return L.bounds(center.subtract(extent), center.add(extent));
}

function createMarker(
  kind: LabelKind,
  name: string,
  position: L.LatLng,
  font: string,
): L.Marker {
  const text = L.DomUtil.create('span', `place-label ${kind}`);
  text.textContent = name;
  text.style.font = font;
  return L.marker(position, {
    icon: L.divIcon({ html: text, className: '', iconSize: [0, 0] }),
    pane: 'overlayPane',
    interactive: false,
    keyboard: false,
  });
}

/** Names as many countries, cities and oceans as the zoom and the free space allow. */
export class LabelLayer {
  private readonly map: L.Map;
  private readonly labels: MapData['labels'];
  private readonly measuringContext = document
    .createElement('canvas')
    .getContext('2d') as CanvasRenderingContext2D;
  private markersByKey = new Map<string, L.Marker>();

  constructor(map: L.Map, labels: MapData['labels']) {
    this.map = map;
    this.labels = labels;
    map.getPanes().overlayPane.setAttribute('aria-hidden', 'true');
  }

  layOutLabels(space: ScreenSpace): void {
    const markersByKey = new Map(
      LABEL_KINDS.flatMap(kind => this.placeLabels(kind, space)),
    );
    for (const [key, marker] of this.markersByKey) {
      if (!markersByKey.has(key)) {
        marker.remove();
      }
    }
    this.markersByKey = markersByKey;
  }

  private placeLabels(
    kind: LabelKind,
    space: ScreenSpace,
  ): [key: string, marker: L.Marker][] {
    const { fontSize, fontFamily } = getComputedStyle(document.documentElement);
    const height = parseFloat(fontSize) * FONTS[kind].sizeRem;
    const font = `${FONTS[kind].style} ${height}px ${fontFamily}`;
    const centerLon = this.map.getCenter().lng;
    const entries: [string, L.Marker][] = [];
    this.measuringContext.font = font;

    for (const [name, lat, lon] of this.listRows(kind)) {
      const position = L.latLng(lat, getNearestLongitude(lon, centerLon));
      const point = this.map.latLngToContainerPoint(position);
      if (!space.isNearView(point)) {
        continue;
      }
      const { width } = this.measuringContext.measureText(name);
      const bounds = space.findFreeBounds([
        getLabelBounds(kind, point, L.point(width, height)),
      ]);
      if (bounds) {
        space.occupyBounds(bounds);
        const key = [name, position, font].join();
        const marker =
          this.markersByKey.get(key) ??
          createMarker(kind, name, position, font).addTo(this.map);
        entries.push([key, marker]);
      }
    }
    return entries;
  }

  private listRows(kind: LabelKind): LabelRow[] {
    if (kind === 'graticule') {
      return this.listGraticuleRows();
    }
    const zoom = this.map.getZoom();
    const zoomRange = isAreaKind(kind) ? AREA_ZOOM_RANGE : Infinity;
    return this.labels[kind].filter(
      ([, , , minZoom]) => zoom >= minZoom && zoom < minZoom + zoomRange,
    );
  }

  private listGraticuleRows(): LabelRow[] {
    const zoom = this.map.getZoom();
    const view = this.map.getBounds().pad(0.25);
    const listDegrees = (min: number, max: number): number[] =>
      listGraticuleDegrees(zoom, min, max, GRATICULE_LABEL_INTERVAL);
    return listDegrees(view.getSouth(), view.getNorth()).flatMap(lat =>
      listDegrees(view.getWest(), view.getEast()).map((lon): LabelRow => {
        const name = formatDecimalCoordinates(
          normalizeCoordinates({ lat, lon }),
        );
        return [name, lat, lon, zoom];
      }),
    );
  }
}
