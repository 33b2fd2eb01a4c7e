import type { Universe } from '../../../models/records';
import { useListUniversesQuery } from '../../../store/universesApi';

type FindUniverse = (
  universeId: string | null | undefined,
) => Universe | undefined;

export function useUniverseLookup(): FindUniverse {
  const { data: universes } = useListUniversesQuery();
  return universeId => universes?.find(({ id }) => id === universeId);
}
