/** Longitude and latitude pairs. No line crosses the antimeridian. */
export type Line = [lon: number, lat: number][];

export type MapLayerName = 'land' | 'lakes' | 'rivers' | 'borders';

export type LabelKind = 'country' | 'city' | 'ocean' | 'graticule';

export type LabelRow = [
  name: string,
  lat: number,
  lon: number,
  minZoom: number,
];

/** Written by `scripts/createMapData.ts`. */
export interface MapData {
  layers: Record<MapLayerName, Line[]>;
  /** Each list is in descending order of importance. */
  labels: Record<Exclude<LabelKind, 'graticule'>, LabelRow[]>;
}
