import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../../hooks/useObjectTypes';
import { isBuiltInTypeId } from '../../../models/objectTypes';
import type { UniverseSummary } from '../../../models/universes';

interface VisibleTypes {
  builtInTypes: ObjectTypeInfo[];
  customTypes: ObjectTypeInfo[];
}

export function useVisibleTypes({
  id,
  hideUnusedTypes,
  typeCounts,
}: UniverseSummary): VisibleTypes {
  const { builtInTypes, listCustomTypes, getType } = useObjectTypes();
  // Objects stay reachable when their type is deleted, not yet synced or in another universe.
  const customTypeIds = new Set([
    ...listCustomTypes(id).map(type => type.id),
    ...Object.keys(typeCounts).filter(typeId => !isBuiltInTypeId(typeId)),
  ]);

  return {
    builtInTypes: builtInTypes.filter(
      type => !hideUnusedTypes || type.id in typeCounts,
    ),
    customTypes: [...customTypeIds].map(getType),
  };
}
