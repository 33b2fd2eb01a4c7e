import GeoJSONVT from 'geojson-vt';
import * as L from 'leaflet';
import { listGraticuleDegrees } from './graticule';
import type { Line, MapData, MapLayerName } from './MapData';

const TILE_SIZE = 256;
/** Tiles overlap by one point, which hides their seams at a fractional zoom. */
const CANVAS_SIZE = TILE_SIZE + 1;
const TILE_EXTENT = 4096;
/** 100 m span at least 160 points. */
export const MAX_ZOOM = 18;
const LINE_WIDTH = 0.75;
const MIN_RIVER_ZOOM = 4;
/** Limits the memory of a tile, because iOS caps that of all canvases. */
const MAX_PIXEL_RATIO = 2;

function createIndex(lines: Line[], type: 'Polygon' | 'LineString'): GeoJSONVT {
  return new GeoJSONVT(
    {
      type: 'FeatureCollection',
      features: lines.map(line => ({
        type: 'Feature',
        properties: null,
        geometry:
          type === 'Polygon'
            ? { type, coordinates: [line] }
            : { type, coordinates: line },
      })),
    },
    { extent: TILE_EXTENT, maxZoom: MAX_ZOOM },
  );
}

function createTilePath(index: GeoJSONVT, { x, y, z }: L.Coords): Path2D {
  const scale = TILE_SIZE / TILE_EXTENT;
  const path = new Path2D();
  const lines = (index.getTile(z, x, y)?.features ?? []).flatMap(feature =>
    // Type 1 is a point.
    feature.type === 1 ? [] : feature.geometry,
  );
  for (const line of lines) {
    line.forEach(([pointX, pointY], pointIndex) =>
      pointIndex === 0
        ? path.moveTo(pointX * scale, pointY * scale)
        : path.lineTo(pointX * scale, pointY * scale),
    );
  }
  return path;
}

function createGraticulePath(coords: L.Coords): Path2D {
  const crs = L.CRS.EPSG3857;
  const { z: zoom } = coords;
  const origin = coords.multiplyBy(TILE_SIZE);
  const northWest = crs.pointToLatLng(origin.subtract([1, 1]), zoom);
  const southEast = crs.pointToLatLng(
    origin.add([CANVAS_SIZE, CANVAS_SIZE]),
    zoom,
  );
  const path = new Path2D();
  for (const lat of listGraticuleDegrees(zoom, southEast.lat, northWest.lat)) {
    const { y } = crs.latLngToPoint(L.latLng(lat, 0), zoom).subtract(origin);
    path.rect(0, y, CANVAS_SIZE, 1);
  }
  for (const lon of listGraticuleDegrees(zoom, northWest.lng, southEast.lng)) {
    const { x } = crs.latLngToPoint(L.latLng(0, lon), zoom).subtract(origin);
    path.rect(x, 0, 1, CANVAS_SIZE);
  }
  return path;
}

function getColor(name: string): string {
  return document.documentElement.style.getPropertyValue(`--color-${name}`);
}

/** Draws tiles from the bundled vector data. */
export class BaseLayer extends L.GridLayer {
  private readonly indexes: Record<MapLayerName, GeoJSONVT>;

  constructor({ land, lakes, rivers, borders }: MapData['layers']) {
    super({ tileSize: TILE_SIZE, updateWhenIdle: false, updateInterval: 50 });
    this.indexes = {
      land: createIndex(land, 'Polygon'),
      lakes: createIndex(lakes, 'Polygon'),
      rivers: createIndex(rivers, 'LineString'),
      borders: createIndex(borders, 'LineString'),
    };
  }

  protected createTile(coords: L.Coords): HTMLElement {
    const pixelRatio = Math.min(MAX_PIXEL_RATIO, Math.ceil(devicePixelRatio));
    const canvas = document.createElement('canvas');
    canvas.width = CANVAS_SIZE * pixelRatio;
    canvas.height = CANVAS_SIZE * pixelRatio;
    // Leaflet overwrites `width` and `height` in the style.
    canvas.style.minWidth = `${CANVAS_SIZE}px`;
    canvas.style.minHeight = `${CANVAS_SIZE}px`;
    const context = canvas.getContext('2d');
    if (context) {
      context.scale(pixelRatio, pixelRatio);
      this.drawTile(context, coords);
    }
    return canvas;
  }

  private drawTile(context: CanvasRenderingContext2D, coords: L.Coords): void {
    const { land, lakes, rivers, borders } = this.indexes;

    function drawLayer(
      index: GeoJSONVT,
      strokeColor: string,
      fillColor?: string,
    ): void {
      const path = createTilePath(index, coords);
      // The fill covers the inner half of the stroke, and all of it along the antimeridian's cut.
      context.lineWidth = fillColor ? 2 * LINE_WIDTH : LINE_WIDTH;
      context.strokeStyle = getColor(strokeColor);
      context.stroke(path);
      if (fillColor) {
        context.fillStyle = getColor(fillColor);
        // Each ring is a polygon of its own, so a hole is a second overlap.
        context.fill(path, 'evenodd');
      }
    }

    context.fillStyle = getColor('mapWater');
    context.fillRect(0, 0, CANVAS_SIZE, CANVAS_SIZE);
    context.lineJoin = 'round';
    drawLayer(land, 'mapCoast', 'mapLand');
    if (coords.z >= MIN_RIVER_ZOOM) {
      drawLayer(rivers, 'mapCoast');
    }
    drawLayer(lakes, 'mapCoast', 'mapWater');
    drawLayer(borders, 'mapBorder');
    context.fillStyle = getColor('mapGraticule');
    context.fill(createGraticulePath(coords));
  }
}
