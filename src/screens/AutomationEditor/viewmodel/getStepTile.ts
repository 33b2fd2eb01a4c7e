import type { IconName, TileColor } from '../../../components';
import { BUILT_IN_TYPES } from '../../../models/objectTypes';
import { TYPE_GROUP_COLORS } from '../../../models/objectTypes/ObjectTypeDefinition';
import type { StepDefinition } from '../../../services/automations/StepDefinition';

/** A step has the colour of its object types, if they share one. */
export function getStepTile({ icon, objectTypeIds }: StepDefinition): {
  icon: IconName;
  color: TileColor;
} {
  const colors = [
    ...new Set(
      objectTypeIds.map(id => TYPE_GROUP_COLORS[BUILT_IN_TYPES[id].group]),
    ),
  ];
  return {
    icon: icon as IconName,
    color: colors.length === 1 ? colors[0] : 'slate',
  };
}
