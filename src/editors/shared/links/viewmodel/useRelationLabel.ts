import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import {
  useFieldLabels,
  type GetFieldLabel,
} from '../../../../hooks/useFieldLabels';
import {
  useObjectTypes,
  type ObjectTypeInfo,
} from '../../../../hooks/useObjectTypes';
import { isBuiltInLinkKind, type Relation } from '../../../../models/links';
import type { PanelObject } from '../types';

export function formatRelationLabel(
  { direction, origin, name }: Pick<Relation, 'direction' | 'origin' | 'name'>,
  sourceType: ObjectTypeInfo,
  t: TFunction,
  getFieldLabel: GetFieldLabel,
): string {
  switch (origin) {
    case 'link':
      return isBuiltInLinkKind(name)
        ? t(`links.kinds.${direction}.${name}`)
        : name;
    case 'field':
      return getFieldLabel(name) ?? t('links.field');
    case 'body':
      // Text mentions an object inline. Every other body arranges the objects that it refers to.
      return sourceType.group === 'write'
        ? t('links.mention')
        : t(`links.membership.${direction}`);
    case 'container':
      return t(`links.membership.${direction}`);
  }
}

/** Names `relation` from the side of `object`: the other end of "child" reads "parent". */
export function useRelationLabel(
  object: PanelObject,
  relation: Relation,
): string {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const source = relation.direction === 'outgoing' ? object : relation.object;
  const getFieldLabel = useFieldLabels(source);
  return formatRelationLabel(
    relation,
    getType(source.typeId),
    t,
    getFieldLabel,
  );
}
