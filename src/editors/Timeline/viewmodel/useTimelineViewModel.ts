import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QueryResult } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMembers, type MembersById } from '../../../hooks/useMembers';
import { usePlatform } from '../../../hooks/usePlatform';
import { getLocalDay } from '../../../models/dates';
import {
  isEntryVisible,
  listEntryObjectIds,
  listOrderedEntries,
  type TimelineBody,
  type TimelineEntry,
} from '../../../models/objectTypes/timeline';
import {
  createEntry,
  removeEntry,
  reverseOrder,
  saveEntry,
} from '../../../services/timelines/timelineEntries';
import type { EditorProps } from '../../EditorProps';
import { useItemForm, type ItemForm } from '../../shared/items/useItemForm';

interface TimelineViewModel {
  entries: TimelineEntry[];
  members: QueryResult<MembersById>;
  subtitle: string | undefined;
  savedEntryId: string | undefined;
  form: ItemForm<TimelineEntry>;
  addEntry: () => void;
  /** Keeps its identity, so that the list can be memoized. */
  toggleOrder: () => void;
}

export function useTimelineViewModel({
  object: { body },
  session,
}: EditorProps<TimelineBody>): TimelineViewModel {
  const { t } = useTranslation();
  const { clock, idGenerator } = usePlatform();
  const { formatDate } = useFormatters();
  const [savedEntryId, setSavedEntryId] = useState<string>();
  const members = useMembers(listEntryObjectIds(body.entries));
  const entries = useMemo(
    () =>
      listOrderedEntries(body).filter(entry =>
        isEntryVisible(entry, members.data),
      ),
    [body, members.data],
  );
  const form = useItemForm<TimelineBody, TimelineEntry>({
    session,
    saveItem: saveEntry,
    removeItem: removeEntry,
    deletedMessage: t('timeline.deleted'),
    onSaved: entry => setSavedEntryId(entry.id),
  });
  const toggleOrder = useCallback(
    () => session.updateBody(reverseOrder),
    [session],
  );
  const oldestEntry = entries.at(body.order === 'oldest' ? 0 : -1);

  return {
    entries,
    members,
    subtitle:
      oldestEntry &&
      t('timeline.entriesSince', {
        count: entries.length,
        month: formatDate(oldestEntry.date, {
          month: 'short',
          year: 'numeric',
        }),
      }),
    savedEntryId,
    form,
    addEntry: () =>
      form.addItem(
        createEntry(idGenerator.createId(), getLocalDay(clock.getTime())),
      ),
    toggleOrder,
  };
}
