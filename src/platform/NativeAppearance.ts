import type { Appearance } from '../models/preferences';

/** The colour scheme of the UI that the system draws for the app, such as the keyboard and pickers. */
export interface NativeAppearance {
  setAppearance(appearance: Appearance): void;
}
