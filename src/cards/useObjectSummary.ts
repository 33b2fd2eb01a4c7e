import { useTranslation } from 'react-i18next';
import { useFieldFormatter } from '../hooks/useFieldFormatter';
import { useObjectTypes } from '../hooks/useObjectTypes';
import type { ObjectHeader } from '../models/records';
import { getRowDefinition } from './rows';

/** Returns one line about the object's content, such as "4 of 7 done". It may be empty. */
export function useObjectSummary(object: ObjectHeader): string {
  const { t } = useTranslation();
  const { formatFieldValue } = useFieldFormatter([]);
  const type = useObjectTypes().getType(object.typeId);

  return getRowDefinition(object.typeId).formatSummary(object, {
    t,
    type,
    formatFieldValue,
  });
}
