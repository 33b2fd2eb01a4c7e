import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../../hooks/useObjectTypes';
import { TYPE_COLORS, type TypeColor } from '../../../models/records';
import type { UniverseSummary } from '../../../models/universes';

const TOP_TYPE_COUNT = 3;

interface TypeBreakdown {
  /** In the palette's order, so that the bars of different universes compare. */
  colorCounts: { color: TypeColor; count: number }[];
  /** The most used first. */
  topTypes: { type: ObjectTypeInfo; count: number }[];
}

export function useTypeBreakdown(
  typeCounts: UniverseSummary['typeCounts'],
): TypeBreakdown {
  const { getType } = useObjectTypes();
  const usedTypes = Object.entries(typeCounts)
    .map(([typeId, count]) => ({ type: getType(typeId), count }))
    .sort((first, second) => second.count - first.count);
  const colorCounts = TYPE_COLORS.map(color => ({
    color,
    count: usedTypes
      .filter(({ type }) => type.color === color)
      .reduce((sum, { count }) => sum + count, 0),
  }));

  return {
    colorCounts: colorCounts.filter(({ count }) => count > 0),
    topTypes: usedTypes.slice(0, TOP_TYPE_COUNT),
  };
}
