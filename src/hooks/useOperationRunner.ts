import { useEffect, useRef, useState } from 'react';
import type { OperationOptions, Progress } from '../models/operations';
import { useActionRunner } from './useActionRunner';

export interface ActiveOperation extends Progress {
  title: string;
  onCancel: () => void;
}

interface OperationRunner {
  /** Stays null for an operation that completes in one step, so its progress does not flash. */
  activeOperation: ActiveOperation | null;
  /** Handles failures as `useActionRunner` does, and runs again after an upgrade. Does nothing while another operation runs. */
  runOperation: (
    title: string,
    operation: (options: OperationOptions) => Promise<unknown>,
  ) => Promise<void>;
}

/** Unmounting cancels the running operation. */
export function useOperationRunner(): OperationRunner {
  const runAction = useActionRunner();
  const [activeOperation, setActiveOperation] =
    useState<ActiveOperation | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runOperation: OperationRunner['runOperation'] = async (
    title,
    operation,
  ) => {
    if (controllerRef.current !== null) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;

    function onProgress(progress: Progress): void {
      if (progress.completedCount < progress.totalCount) {
        setActiveOperation({
          ...progress,
          title,
          onCancel: () => controller.abort(),
        });
      }
    }

    await runAction(
      () => operation({ signal: controller.signal, onProgress }),
      { onUnlock: () => runOperation(title, operation) },
    );
    controllerRef.current = null;
    setActiveOperation(null);
  };

  return { activeOperation, runOperation };
}
