import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../components';
import { indexById } from '../models/arrays';
import type { FieldDefinition } from '../models/fields';
import {
  BUILT_IN_TYPE_IDS,
  BUILT_IN_TYPES,
  type BuiltInTypeId,
} from '../models/objectTypes';
import {
  TYPE_GROUP_COLORS,
  type TypeGroup,
} from '../models/objectTypes/ObjectTypeDefinition';
import type { CustomType, TypeColor } from '../models/records';
import { useListCustomTypesQuery } from '../store/objectsApi';

/** A built-in or custom type, as screens show it. */
export interface ObjectTypeInfo {
  id: string;
  group: TypeGroup | 'custom';
  icon: IconName;
  color: TypeColor;
  fields: FieldDefinition[];
  name: string;
  pluralName: string;
  description: string;
  createLabel: string;
  formatCount: (count: number) => string;
  formatEmptyTitle: (universeName: string) => string;
}

export interface ObjectTypes {
  builtInTypes: ObjectTypeInfo[];
  listCustomTypes: (universeId: string) => ObjectTypeInfo[];
  /** Returns a generic type while a custom one is loading or has not synced. */
  getType: (typeId: string) => ObjectTypeInfo;
  isLoading: boolean;
}

function describeBuiltInType(id: BuiltInTypeId, t: TFunction): ObjectTypeInfo {
  const { group, icon, fields } = BUILT_IN_TYPES[id];
  return {
    id,
    group,
    icon: icon as IconName,
    color: TYPE_GROUP_COLORS[group],
    fields,
    name: t(`objectTypes.${id}.name`),
    pluralName: t(`objectTypes.${id}.pluralName`),
    description: t(`objectTypes.${id}.description`),
    createLabel: t(`objectTypes.${id}.create`),
    formatCount: count => t(`objectTypes.${id}.count`, { count }),
    formatEmptyTitle: universeName =>
      t(`objectTypes.${id}.emptyTitle`, { universeName }),
  };
}

function describeCustomType(
  customType: Pick<CustomType, 'id' | 'name' | 'icon' | 'color' | 'fields'>,
  t: TFunction,
): ObjectTypeInfo {
  const { id, name, icon, color, fields } = customType;
  return {
    id,
    group: 'custom',
    icon: icon as IconName,
    color,
    fields,
    name,
    pluralName: name,
    description: t('objects.customType.description', { name }),
    createLabel: t('objects.customType.create', { name }),
    formatCount: count => t('objects.customType.count', { name, count }),
    formatEmptyTitle: universeName =>
      t('objects.customType.emptyTitle', { name, universeName }),
  };
}

function describeUnknownType(id: string, t: TFunction): ObjectTypeInfo {
  const name = t('objects.unknownType');
  return describeCustomType(
    { id, name, icon: 'shape-outline', color: 'slate', fields: [] },
    t,
  );
}

export function useObjectTypes(): ObjectTypes {
  const { t } = useTranslation();
  const { data, isLoading } = useListCustomTypesQuery();

  return useMemo(() => {
    const customTypes = data ?? [];
    const builtInTypes = BUILT_IN_TYPE_IDS.map(id =>
      describeBuiltInType(id, t),
    );
    const typesById = indexById([
      ...builtInTypes,
      ...customTypes.map(customType => describeCustomType(customType, t)),
    ]);

    function getType(typeId: string): ObjectTypeInfo {
      return typesById.get(typeId) ?? describeUnknownType(typeId, t);
    }

    function listCustomTypes(universeId: string): ObjectTypeInfo[] {
      return customTypes
        .filter(
          type => type.universeId === universeId && type.deletedAt === null,
        )
        .map(type => getType(type.id));
    }

    return { builtInTypes, listCustomTypes, getType, isLoading };
  }, [data, isLoading, t]);
}
