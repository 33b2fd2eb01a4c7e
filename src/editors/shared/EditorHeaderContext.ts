import { createContext, type ReactNode } from 'react';

/** The Object Editor's header. Each layout places it in its own `Screen`. */
export const EditorHeaderContext = createContext<ReactNode>(null);
