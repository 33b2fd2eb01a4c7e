import { act, render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SnackbarProvider, ThemeProvider } from '../../src/components';

function KitProviders({ children }: { children: ReactNode }) {
  return (
    <ThemeProvider colorScheme="light">
      <SnackbarProvider>{children}</SnackbarProvider>
    </ThemeProvider>
  );
}

/** Renders a kit component under fake timers, with no database or store. */
export function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  return render(element, { wrapper: KitProviders });
}

const STEP_MS = 50;

/** Advances in steps, because a render between two timers may schedule the second. */
export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= STEP_MS) {
    await act(() =>
      jest.advanceTimersByTimeAsync(Math.min(remainingMs, STEP_MS)),
    );
  }
}

export function finishAnimations() {
  return advanceTime(1000);
}

export function pressButton(name: string) {
  return userEvent.press(screen.getByRole('button', { name }));
}
