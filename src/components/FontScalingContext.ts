import { createContext } from 'react';

/** Whether `AppText` follows the system's text size. False inside a frame of a fixed size. */
export const FontScalingContext = createContext(true);
