import { createContext, type ReactNode } from 'react';

/** An element that every `Screen` shows under its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);
