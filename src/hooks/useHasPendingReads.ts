import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import type { RootState } from '../store/createStore';
import { useReadGate } from '../store/useReadGate';

/** Whether any cached read is running, other than those of covered screens. */
export function useHasPendingReads(): boolean {
  const readGate = useReadGate();
  return useSelector((state: RootState) =>
    Object.entries(state.api.queries).some(
      ([cacheKey, query]) =>
        query?.status === QueryStatus.pending &&
        !readGate.isReadCovered(cacheKey),
    ),
  );
}
