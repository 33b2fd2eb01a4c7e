import CRC32 from 'crc-32';
import { strToU8, zlibSync } from 'fflate';

/** In percent of the picture's width. */
export type Polygon = [x: number, y: number][];

/** `color` has the form 0xRRGGBB. */
export type Shape = [color: number, polygon: Polygon];

export interface Picture {
  /** In pixels. */
  width: number;
  height: number;
  /** At most 256, from back to front. */
  shapes: Shape[];
}

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** Bit depth 8, indexed colour, and the default compression, filter and interlace methods. */
const PNG_FORMAT = [8, 3, 0, 0, 0];

function encodeInteger(value: number): number[] {
  const view = new DataView(new ArrayBuffer(4));
  view.setInt32(0, value);
  return [...new Uint8Array(view.buffer)];
}

function createChunk(type: string, data: number[]): number[] {
  const content = [...strToU8(type), ...data];
  return [
    ...encodeInteger(data.length),
    ...content,
    ...encodeInteger(CRC32.buf(content)),
  ];
}

/** Returns the sorted x of each edge that crosses the horizontal line at `y`. */
function listCrossings(polygon: Polygon, y: number): number[] {
  const crossings: number[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start[1] <= y !== end[1] <= y) {
      const fraction = (y - start[1]) / (end[1] - start[1]);
      crossings.push(start[0] + fraction * (end[0] - start[0]));
    }
  });
  return crossings.sort((left, right) => left - right);
}

/** Returns a PNG file. It uses no canvas, because the samples also load in Node. */
export function drawPicture({ width, height, shapes }: Picture): Uint8Array {
  const scale = width / 100;
  // Each row starts with a byte for its filter type.
  const rowLength = width + 1;
  const pixels = new Uint8Array(rowLength * height);
  for (let rowIndex = 0; rowIndex < height; rowIndex += 1) {
    const row = pixels.subarray(
      rowIndex * rowLength + 1,
      (rowIndex + 1) * rowLength,
    );
    shapes.forEach(([, polygon], paletteIndex) => {
      const crossings = listCrossings(polygon, rowIndex / scale);
      for (let index = 0; index < crossings.length; index += 2) {
        row.fill(
          paletteIndex,
          crossings[index] * scale,
          crossings[index + 1] * scale,
        );
      }
    });
  }
  return new Uint8Array([
    ...PNG_SIGNATURE,
    ...createChunk('IHDR', [
      ...encodeInteger(width),
      ...encodeInteger(height),
      ...PNG_FORMAT,
    ]),
    ...createChunk(
      'PLTE',
      shapes.flatMap(([color]) => encodeInteger(color).slice(1)),
    ),
    ...createChunk('IDAT', [...zlibSync(pixels, { level: 1 })]),
    ...createChunk('IEND', []),
  ]);
}
