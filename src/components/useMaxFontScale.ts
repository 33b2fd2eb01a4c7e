import { createContext, useContext } from 'react';
import {
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALES,
  type TextVariant,
} from '../theme';

/** True in the footer of a screen or sheet, which does not scroll. */
export const IsInFooterContext = createContext(false);

/** Returns `undefined` for text that follows the system's size with no limit. */
export function useMaxFontScale(variant: TextVariant): number | undefined {
  return useContext(IsInFooterContext)
    ? MAX_BAR_FONT_SCALE
    : MAX_FONT_SCALES[variant];
}
