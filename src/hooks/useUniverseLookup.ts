import type { UniverseSummary } from '../models/universes';
import { useListUniversesQuery } from '../store/universesApi';

type FindUniverse = (
  universeId: string | null | undefined,
) => UniverseSummary | undefined;

export function useUniverseLookup(): FindUniverse {
  const { data: universes } = useListUniversesQuery();
  return universeId => universes?.find(({ id }) => id === universeId);
}
