import { createContext } from 'react';
import { useRequiredContext } from '../hooks/useRequiredContext';
import type { ButtonAction } from './Button';

export interface SnackbarOptions {
  message: string;
  /** Adds an Undo button. */
  onUndo?: () => void;
  /** Adds another button, such as Retry, when there is no `onUndo`. */
  action?: Omit<ButtonAction, 'icon'>;
}

export interface SnackbarController {
  /** Replaces the current snackbar. */
  showSnackbar: (options: SnackbarOptions) => void;
}

export const SnackbarContext = createContext<SnackbarController | null>(null);
SnackbarContext.displayName = 'SnackbarContext';

export function useSnackbar(): SnackbarController {
  return useRequiredContext(SnackbarContext);
}
