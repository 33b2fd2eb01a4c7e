import type { CropOptions } from '../../platform/ImagePicker';

export const CROP_PRESETS = [
  'free',
  'original',
  'square',
  'standard',
  'wide',
] as const;

export type CropPreset = (typeof CROP_PRESETS)[number];

/** The longer side divided by the shorter one. */
const SIDE_RATIOS = { square: 1, standard: 4 / 3, wide: 16 / 9 };

/** Returns the largest frame of the preset's shape within the image. A portrait image gets a portrait frame. */
export function getCropOptions(
  { width, height }: Pick<CropOptions, 'width' | 'height'>,
  preset: CropPreset,
): CropOptions {
  if (preset === 'free' || preset === 'original') {
    return { width, height, isAspectRatioLocked: preset === 'original' };
  }
  const aspectRatio =
    width >= height ? SIDE_RATIOS[preset] : 1 / SIDE_RATIOS[preset];
  return {
    width: Math.round(Math.min(width, height * aspectRatio)),
    height: Math.round(Math.min(height, width / aspectRatio)),
    isAspectRatioLocked: true,
  };
}
