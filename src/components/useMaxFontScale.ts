import { createContext, useContext } from 'react';
import {
  MAX_BAR_FONT_SCALE,
  MAX_FONT_SCALES,
  type TextVariant,
} from '../theme';

/** True in a header or footer, which does not scroll and so must leave room for the content. */
export const IsInBarContext = createContext(false);

/** Returns `undefined` for text that follows the system's size with no limit. */
export function useMaxFontScale(variant: TextVariant): number | undefined {
  return useContext(IsInBarContext)
    ? MAX_BAR_FONT_SCALE
    : MAX_FONT_SCALES[variant];
}
