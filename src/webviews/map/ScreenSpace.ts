import * as L from 'leaflet';

/** In points. Labels are laid out this far outside the view, so that a pan reveals them. */
const VIEW_MARGIN = 200;

/** Tracks the areas of the screen that pins and labels occupy. */
export class ScreenSpace {
  private readonly view: L.Bounds;
  private readonly extendedView: L.Bounds;
  private readonly occupiedBounds: L.Bounds[] = [];

  constructor(size: L.Point) {
    this.view = L.bounds([0, 0], size);
    this.extendedView = L.bounds(
      [-VIEW_MARGIN, -VIEW_MARGIN],
      size.add([VIEW_MARGIN, VIEW_MARGIN]),
    );
  }

  isNearView(point: L.Point): boolean {
    return this.extendedView.contains(point);
  }

  /** Returns the first free candidate, preferring one that is wholly in view. */
  findFreeBounds(candidates: readonly L.Bounds[]): L.Bounds | undefined {
    const freeBounds = candidates.filter(
      candidate =>
        !this.occupiedBounds.some(bounds => bounds.overlaps(candidate)),
    );
    return (
      freeBounds.find(bounds => this.view.contains(bounds)) ?? freeBounds[0]
    );
  }

  occupyBounds(bounds: L.Bounds): void {
    if (this.extendedView.overlaps(bounds)) {
      this.occupiedBounds.push(bounds);
    }
  }
}
