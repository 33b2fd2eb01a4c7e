import { QueryStatus } from '@reduxjs/toolkit/query/react';
import { useSelector } from 'react-redux';
import type { RootState } from '../store/createStore';

/** Whether any cached read is running. */
export function useHasPendingReads(): boolean {
  return useSelector((state: RootState) =>
    Object.values(state.api.queries).some(
      query => query?.status === QueryStatus.pending,
    ),
  );
}
