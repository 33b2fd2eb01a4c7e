import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { ObjectRow } from '../../../cards/ObjectRow';
import { getRowDefinition } from '../../../cards/rows';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { FieldValue } from '../../../models/fields';
import { findTaskStatus } from '../../../models/objectTypes/task';
import type { QueryRow } from '../../../services/query/QueryService';
import type { ResultField } from '../../../services/query/resultFields';

interface QueryResultRowProps {
  row: QueryRow;
  universeName: string | undefined;
  formatFieldValue: (value: FieldValue) => string;
}

/** Omits the due date of an unfinished object, which `ObjectRow` shows as a pill. */
function listDetailFields({ header, fields }: QueryRow): ResultField[] {
  const { completion, getDueDate } = getRowDefinition(header.typeId);
  const dueDate = getDueDate?.(header);
  return dueDate && !completion?.isDone(header)
    ? fields.filter(field => field.value !== dueDate)
    : fields;
}

export function QueryResultRow({
  row,
  universeName,
  formatFieldValue,
}: QueryResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const details = listDetailFields(row).map(({ key, label, value }) => {
    const status = findTaskStatus(row.header.typeId, key, value);
    return t('fields.labelAndValue', {
      label,
      value: status
        ? t(`fields.task.statuses.${status}`)
        : formatFieldValue(value) || t('fields.empty'),
    });
  });

  return (
    <ObjectRow
      object={row.header}
      hasSummary={details.length === 0}
      detail={joinDetails(details)}
      universeName={universeName}
      onPress={() => openScreen('ObjectEditor', { objectId: row.header.id })}
    />
  );
}
