import { useListConflictsQuery } from '../store/syncApi';

export interface ConflictCounts {
  totalCount: number;
  unseenCount: number;
}

export function useConflictCounts(): ConflictCounts {
  const { data: conflicts = [] } = useListConflictsQuery();
  return {
    totalCount: conflicts.length,
    unseenCount: conflicts.filter(conflict => !conflict.isSeen).length,
  };
}
