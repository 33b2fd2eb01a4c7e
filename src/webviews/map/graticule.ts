import { roundDegrees } from '../../models/coordinates';

/** Above this zoom the bundled data has little to show, so grid lines indicate movement and scale. */
const MIN_GRATICULE_ZOOM = 9;

/** In degrees, for each zoom from `MIN_GRATICULE_ZOOM`. Lines are 70 to 150 points apart. */
const STEPS = [0.25, 0.1, 0.05, 0.025, 0.02, 0.01, 0.005, 0.002, 0.001, 0.0005];

/** Returns the latitudes or longitudes of the grid lines from `min` to `max`, at every `interval`th line. */
export function listGraticuleDegrees(
  zoom: number,
  min: number,
  max: number,
  interval = 1,
): number[] {
  const stepIndex = Math.round(zoom) - MIN_GRATICULE_ZOOM;
  if (stepIndex < 0) {
    return [];
  }
  const step = STEPS[stepIndex] * interval;
  const firstIndex = Math.ceil(min / step);
  return Array.from(
    { length: Math.floor(max / step) - firstIndex + 1 },
    (_, index) => roundDegrees((firstIndex + index) * step),
  );
}
