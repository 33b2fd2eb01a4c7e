import { UserFacingError } from './errors';

export interface Progress {
  completedCount: number;
  totalCount: number;
}

export interface ActiveOperation extends Progress {
  title: string;
  onCancel: () => void;
}

/** Lets the caller observe and cancel a long operation. */
export interface OperationOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export class OperationCancelledError extends UserFacingError {
  constructor() {
    super('Operation was cancelled by its signal', 'storage.cancelled');
  }
}

/** Throws `OperationCancelledError` once the signal is aborted. */
export function reportProgress(
  { signal, onProgress }: OperationOptions,
  progress: Progress,
): void {
  if (signal?.aborted) {
    throw new OperationCancelledError();
  }
  onProgress?.(progress);
}

/** Lets touch events, rendering and I/O run, which awaiting a resolved promise does not. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}
