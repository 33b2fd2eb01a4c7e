import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MembersById } from '../../../hooks/useMembers';
import type { HierarchyBody } from '../../../models/outline';
import {
  listHierarchyRows,
  type HierarchyRow,
} from '../../../services/hierarchies/hierarchyRows';

export interface NodeRowData extends HierarchyRow {
  title: string;
  /** Null when the object is deleted. */
  typeId: string | null;
}

export function useNodeRows(
  body: HierarchyBody,
  membersById: MembersById | undefined,
): NodeRowData[] {
  const { t } = useTranslation();

  return useMemo(() => {
    if (membersById === undefined) {
      return [];
    }
    return listHierarchyRows(body, membersById).map(row => {
      const member = membersById.get(row.id);
      return member === undefined
        ? { ...row, typeId: null, title: t('hierarchy.deletedObject') }
        : {
            ...row,
            typeId: member.typeId,
            title: member.title || t('objects.untitled'),
          };
    });
  }, [body, membersById, t]);
}
