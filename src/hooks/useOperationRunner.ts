import { useState } from 'react';
import type { OperationOptions, Progress } from '../models/operations';
import { useActionRunner } from './useActionRunner';

export interface ActiveOperation extends Progress {
  title: string;
  onCancel: () => void;
}

interface OperationRunner {
  /** Stays null for an operation that completes in one step, so its progress does not flash. */
  activeOperation: ActiveOperation | null;
  /** Handles failures as `useActionRunner` does. */
  runOperation: (
    title: string,
    operation: (options: OperationOptions) => Promise<unknown>,
  ) => Promise<void>;
}

export function useOperationRunner(): OperationRunner {
  const runAction = useActionRunner();
  const [activeOperation, setActiveOperation] =
    useState<ActiveOperation | null>(null);

  return {
    activeOperation,
    runOperation: async (title, operation) => {
      const controller = new AbortController();

      function onProgress(progress: Progress): void {
        if (progress.completedCount < progress.totalCount) {
          setActiveOperation({
            ...progress,
            title,
            onCancel: () => controller.abort(),
          });
        }
      }

      await runAction(() =>
        operation({ signal: controller.signal, onProgress }),
      );
      setActiveOperation(null);
    },
  };
}
