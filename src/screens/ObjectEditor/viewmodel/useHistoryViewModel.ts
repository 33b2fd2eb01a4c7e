import moment from 'moment';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../../cards/joinDetails';
import { useSnackbar } from '../../../components';
import type { QueryResult } from '../../../components/QueryBoundary';
import type { EditorProps } from '../../../editors/EditorProps';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useFieldLabels } from '../../../hooks/useFieldLabels';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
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
  initialConflictId?: string;
  onClose: () => void;
}

export interface HistoryRow extends HistoryEntry {
  id: string;
  timeLabel: string;
  summary: string;
}

interface HistoryViewModel {
  history: QueryResult<ObjectHistory>;
  sections: { label: string; rows: HistoryRow[] }[];
  expandedRowId: string | undefined;
  toggleVersion: (row: HistoryRow) => void;
  loadMoreVersions: () => void;
  restoreVersion: (key: VersionKey) => Promise<void>;
}

export function useHistoryViewModel({
  object,
  session,
  initialConflictId,
  onClose,
}: HistoryInput): HistoryViewModel {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { now, formatTime, formatRelativeDayAndTime } = useFormatters();
  const { conflictService } = useServices();
  const runAction = useActionRunner();
  const getFieldLabel = useFieldLabels(object);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [expandedRowId, setExpandedRowId] = useState(initialConflictId);
  const history = useGetHistoryQuery({ objectId: object.id, limit });
  const entries = history.data?.entries ?? [];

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

  function summarizeEntry({ change, conflict }: HistoryEntry): string {
    if (conflict) {
      return joinDetails([
        t(`history.sources.${conflict.isFromThisDevice ? 'edit' : 'sync'}`),
        t('conflicts.summary'),
      ]);
    }
    return change ? summarizeChange(change) : t('history.earliest');
  }

  function toggleVersion({ id, conflict }: HistoryRow): void {
    setExpandedRowId(id === expandedRowId ? undefined : id);
    if (conflict && !conflict.isSeen) {
      runAction(() => conflictService.markConflictsSeen([conflict.id]));
    }
  }

  function isToday(entry: HistoryEntry): boolean {
    return moment(entry.updatedAt).isSameOrAfter(now, 'day');
  }

  function createRow(entry: HistoryEntry): HistoryRow {
    const formatDate = isToday(entry) ? formatTime : formatRelativeDayAndTime;
    return {
      ...entry,
      id: entry.conflict?.id ?? String(entry.updatedAt),
      timeLabel: formatDate(entry.updatedAt),
      summary: summarizeEntry(entry),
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
    expandedRowId,
    toggleVersion,
    loadMoreVersions: () => setLimit(limit + PAGE_SIZE),
    restoreVersion: async key => {
      await session.runTransaction(transaction =>
        restoreVersion(transaction, key),
      );
      onClose();
      showSnackbar({ message: t('history.restored') });
    },
  };
}
