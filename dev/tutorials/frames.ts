import type { Point } from '../../e2e/support/TouchDriver';

export interface Frame {
  image: Buffer;
  durationMs: number;
  caption: string;
  /** A `press` mark shrinks onto its point. A `hold` mark stays still. */
  touch?: Point & { kind: 'press' | 'hold' };
}

export function getTotalDuration(frames: readonly Frame[]): number {
  return frames.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
}
