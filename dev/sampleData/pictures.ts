import type { Picture, Polygon, Shape } from './drawPicture';

const SEGMENT_COUNT = 48;

const TERRACOTTA = 0xb85f3c;
const SAND = 0xc9a884;
const SAGE = 0x9caf97;
const TEAL = 0x3f5a5d;
const CLAY = 0xdccbb2;
const CREAM = 0xf6ecdf;
const OLIVE = 0x7a8d62;

/** Calls `getPoint` with fractions from 0 to 1. */
function sampleCurve(getPoint: (fraction: number) => Polygon[number]): Polygon {
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    getPoint(index / SEGMENT_COUNT),
  );
}

export function createBand(
  top: number,
  bottom: number,
  left = 0,
  right = 100,
): Polygon {
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
}

export function createEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): Polygon {
  return sampleCurve(fraction => [
    x + radiusX * Math.cos(2 * Math.PI * fraction),
    y + radiusY * Math.sin(2 * Math.PI * fraction),
  ]);
}

export function createArch(
  x: number,
  radius: number,
  top: number,
  bottom: number,
): Polygon {
  const upperHalf = createEllipse(x, top + radius, radius, radius).slice(
    SEGMENT_COUNT / 2,
  );
  return [...upperHalf, [x + radius, bottom], [x - radius, bottom]];
}

/** The part of a vessel between the heights `top` and `bottom`, symmetric about `x`. */
function createVessel(
  x: number,
  getRadius: (y: number) => number,
  top: number,
  bottom: number,
): Polygon {
  const createSide = (sign: number): Polygon =>
    sampleCurve(fraction => {
      const y = top + fraction * (bottom - top);
      return [x + sign * getRadius(y), y];
    });
  return [...createSide(1), ...createSide(-1).reverse()];
}

/** A pointed shape from (x, y) to (x + dx, y + dy). `bulge` is half its width, relative to its length. */
function createLeaf(
  x: number,
  y: number,
  dx: number,
  dy: number,
  bulge = 0.17,
): Shape {
  return [
    OLIVE,
    sampleCurve(fraction => {
      const along = 1 - Math.abs(1 - 2 * fraction);
      const across = bulge * Math.sin(2 * Math.PI * fraction);
      return [x + dx * along - dy * across, y + dy * along + dx * across];
    }),
  ];
}

function getVaseRadius(y: number): number {
  const bodyRadius = 17 * Math.sqrt(Math.max(0, 1 - ((y - 70) / 22) ** 2));
  const neckRadius = y < 52 ? 5 + (y - 47) ** 2 / 14 : 0;
  return Math.max(bodyRadius, neckRadius);
}

function getBottleRadius(y: number): number {
  return 7.5 + 4 * Math.tanh((y - 55) / 4);
}

function getBowlRadius(y: number): number {
  return 15 * Math.sqrt(1 - ((y - 82) / 14) ** 2);
}

export const STONEWARE_PICTURE: Picture = {
  width: 1200,
  height: 1200,
  shapes: [
    [0xeadccb, createBand(0, 100)],
    [CREAM, createArch(70, 21, 6, 83)],
    [SAND, createBand(82, 100)],
    [0xb8966f, createEllipse(30, 90, 16, 2)],
    [0xb8966f, createEllipse(79, 95, 13, 1.6)],
    createLeaf(27, 54, -7, -42, 0.009),
    createLeaf(24, 54, 15, -38, 0.009),
    createLeaf(24, 36, -13, -5),
    createLeaf(22.3, 26, -12, -7),
    createLeaf(22, 24, 7, -11),
    createLeaf(20.6, 16, -5, -12),
    createLeaf(31, 36, 14, -4),
    createLeaf(35, 26, 13, -2),
    createLeaf(37.8, 19, 7, -11),
    [TERRACOTTA, createVessel(27, getVaseRadius, 42, 90)],
    [CREAM, createVessel(27, getVaseRadius, 67, 68.2)],
    [CREAM, createVessel(27, getVaseRadius, 71, 72.2)],
    [TEAL, createVessel(61, getBottleRadius, 35, 88)],
    [CLAY, createVessel(61, getBottleRadius, 77, 88)],
    [0xfbf7f0, createVessel(78, getBowlRadius, 82, 95)],
    [0xfbf7f0, createEllipse(78, 82, 15, 2.8)],
    [SAGE, createEllipse(78, 82, 14, 2.1)],
  ],
};

export const GLAZE_PICTURE: Picture = {
  width: 900,
  height: 450,
  shapes: [
    [CREAM, createBand(0, 50)],
    ...[TERRACOTTA, SAND, SAGE, TEAL].flatMap((color, index): Shape[] => {
      const x = 17 + 22 * index;
      return [
        [color, createArch(x, 9, 10, 35)],
        [CLAY, createBand(35, 40, x - 9, x + 9)],
      ];
    }),
  ],
};
