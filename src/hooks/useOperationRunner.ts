import { useEffect, useRef } from 'react';
import type { SetActiveOperation } from '../components';
import type { OperationOptions, Progress } from '../models/operations';
import { useActionRunner } from './useActionRunner';

/** Handles failures as `useActionRunner` does, and runs again after an upgrade. Does nothing while another operation runs. */
type RunOperation = (
  title: string,
  operation: (options: OperationOptions) => Promise<unknown>,
) => Promise<void>;

/**
 * Unmounting cancels the running operation. `setActiveOperation` receives no
 * operation that completes in one step, so its progress does not flash.
 */
export function useOperationRunner(
  setActiveOperation: SetActiveOperation,
): RunOperation {
  const runAction = useActionRunner();
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runOperation: RunOperation = async (title, operation) => {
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

  return runOperation;
}
