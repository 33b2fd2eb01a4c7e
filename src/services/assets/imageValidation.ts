import { fromByteArray } from 'base64-js';
import { UserFacingError } from '../../models/errors';

const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
export const SIGNATURE_LENGTH = 12;

/** Each pattern matches the hexadecimal form of a file's first bytes. */
const RASTER_SIGNATURES = {
  png: /^89504e47/,
  jpeg: /^ffd8ff/,
  gif: /^47494638/,
  bmp: /^424d/,
  webp: /^52494646.{8}57454250/,
  // "ftyp", then the brand "hei*", "mif1" or "avi*".
  heif: /^.{8}66747970(686569|6d696631|617669)/,
};

export function assertImageSize(byteCount: number): void {
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new UserFacingError(
      `Image is too large: byteCount=${byteCount}, limit=${MAX_IMAGE_BYTES}`,
      'assets.imageTooLarge',
    );
  }
}

/** Only raster formats are valid, because an SVG file can hold scripts. */
export function getImageFormat(bytes: Uint8Array): string {
  const signature = Array.from(bytes.subarray(0, SIGNATURE_LENGTH), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const [format] =
    Object.entries(RASTER_SIGNATURES).find(([, pattern]) =>
      pattern.test(signature),
    ) ?? [];
  if (format === undefined) {
    throw new UserFacingError(
      `Image format is not supported: byteCount=${bytes.length}`,
      'assets.unsupportedImage',
    );
  }
  return format;
}

export function assertValidImage(bytes: Uint8Array): void {
  assertImageSize(bytes.length);
  getImageFormat(bytes);
}

export function createImageDataUrl(bytes: Uint8Array): string {
  return `data:image/${getImageFormat(bytes)};base64,${fromByteArray(bytes)}`;
}
