import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { useSnackbar } from '../../../components';
import type { QueryResult } from '../../../components/QueryBoundary';
import type { EditorProps } from '../../../editors/EditorProps';
import { useFormatters } from '../../../hooks/useFormatters';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { isGeneratedFieldKey } from '../../../models/fields';
import type { VersionKey } from '../../../models/versions';
import type {
  HistoryEntry,
  ObjectHistory,
  VersionChange,
} from '../../../services/history/HistoryService';
import { restoreVersion } from '../../../services/history/versions';
import { useGetHistoryQuery } from '../../../store/historyApi';

const PAGE_SIZE = 30;

export interface HistoryInput extends EditorProps {
  onClose: () => void;
}

export interface HistoryRow extends HistoryEntry {
  timeLabel: string;
  summary: string;
}

/** Returns null for a field that its type no longer defines. */
export type GetFieldLabel = (key: string) => string | null;

interface HistoryViewModel {
  history: QueryResult<ObjectHistory>;
  sections: { label: string; rows: HistoryRow[] }[];
  expandedUpdatedAt: number | null;
  toggleVersion: (updatedAt: number) => void;
  loadMoreVersions: () => void;
  getFieldLabel: GetFieldLabel;
  restoreVersion: (key: VersionKey) => Promise<void>;
}

export function useHistoryViewModel({
  object,
  session,
  onClose,
}: HistoryInput): HistoryViewModel {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { now, formatTime, formatRelativeDayAndTime } = useFormatters();
  const { fields } = useObjectTypes().getType(object.typeId);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [expandedUpdatedAt, setExpandedUpdatedAt] = useState<number | null>(
    null,
  );
  const history = useGetHistoryQuery({ objectId: object.id, limit });
  const entries = history.data?.entries ?? [];

  function getFieldLabel(key: string): string | null {
    return (
      fields.find(field => field.key === key)?.label ??
      (isGeneratedFieldKey(key) ? null : key)
    );
  }

  function summarizeChange({
    reason,
    isTitleChanged,
    fieldKeys,
    isBodyChanged,
  }: VersionChange): string {
    const parts = [
      isTitleChanged && t('history.parts.title'),
      ...fieldKeys.map(getFieldLabel),
      isBodyChanged && t('history.parts.body'),
    ]
      .filter(Boolean)
      .join(t('fields.listSeparator'));
    return joinDetails([
      t(`history.sources.${reason}`),
      parts ? t('history.changed', { parts }) : t('history.unchanged'),
    ]);
  }

  function isToday(entry: HistoryEntry): boolean {
    return moment(entry.updatedAt).isSameOrAfter(now, 'day');
  }

  function createRow(entry: HistoryEntry): HistoryRow {
    const formatDate = isToday(entry) ? formatTime : formatRelativeDayAndTime;
    return {
      ...entry,
      timeLabel: formatDate(entry.updatedAt),
      summary: entry.change
        ? summarizeChange(entry.change)
        : t('history.earliest'),
    };
  }

  return {
    history,
    sections: [
      { label: t('time.today'), rows: entries.filter(isToday).map(createRow) },
      {
        label: t('history.earlier'),
        rows: entries.filter(entry => !isToday(entry)).map(createRow),
      },
    ].filter(section => section.rows.length > 0),
    expandedUpdatedAt,
    toggleVersion: updatedAt =>
      setExpandedUpdatedAt(updatedAt === expandedUpdatedAt ? null : updatedAt),
    loadMoreVersions: () => setLimit(limit + PAGE_SIZE),
    getFieldLabel,
    restoreVersion: async key => {
      await session.runTransaction(transaction =>
        restoreVersion(transaction, key),
      );
      onClose();
      showSnackbar({ message: t('history.restored') });
    },
  };
}
