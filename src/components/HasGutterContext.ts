import { createContext } from 'react';

/** True where the enclosing screen or sheet pads its content by `spacing.gutter`. */
export const HasGutterContext = createContext(false);
