import { useMemo } from 'react';
import type { QueryResult } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useMembers } from '../../../hooks/useMembers';
import { useOpenNewObject } from '../../../hooks/useOpenNewObject';
import { usePlatform } from '../../../hooks/usePlatform';
import { createDefaultRange } from '../../../models/eventRange';
import { MAX_LINK_COUNT } from '../../../models/objectList';
import {
  listAgendaItems,
  type AgendaItem,
} from '../../../services/calendar/agenda';
import { getMonthRange } from '../../../services/calendar/months';
import { useListCalendarEventsQuery } from '../../../store/calendarApi';
import type { EditorProps } from '../../EditorProps';
import { useDaySelection, type DaySelection } from './useDaySelection';

interface CalendarViewModel {
  selection: DaySelection;
  agenda: QueryResult<AgendaItem[]>;
  /** Omits the backlink from this calendar, which every event has. */
  getLinkCount: (eventId: string) => number;
  openEvent: (eventId: string) => void;
  openNewEvent: () => void;
  openImport: () => void;
}

export function useCalendarViewModel({
  object: { id: calendarId, universeId },
  session,
}: EditorProps): CalendarViewModel {
  const { clock } = usePlatform();
  const { openScreen } = useAppNavigation();
  const openNewObject = useOpenNewObject();
  const runAction = useActionRunner();
  const selection = useDaySelection();
  const { selectedDay, monthIndex } = selection;
  const { currentData, error, refetch } = useListCalendarEventsQuery({
    calendarId,
    ...getMonthRange(monthIndex),
  });
  const items = useMemo(
    () => currentData && listAgendaItems(currentData, selectedDay),
    [currentData, selectedDay],
  );
  const members = useMembers(items?.map(item => item.id) ?? []);

  function getLinkCount(eventId: string): number {
    const linkCount = members.data?.get(eventId)?.linkCount ?? 1;
    return linkCount < MAX_LINK_COUNT ? linkCount - 1 : linkCount;
  }

  async function openNewEvent(): Promise<void> {
    await session.ensureStored();
    await openNewObject({
      universeId,
      typeId: 'event',
      containerId: calendarId,
      fields: createDefaultRange(selectedDay, clock.getTime()),
    });
  }

  async function openImport(): Promise<void> {
    await session.ensureStored();
    openScreen('CalendarImport', { calendarId });
  }

  return {
    selection,
    agenda: { data: items, error, refetch },
    getLinkCount,
    openEvent: objectId => openScreen('ObjectEditor', { objectId }),
    openNewEvent: () => runAction(openNewEvent),
    openImport: () => runAction(openImport),
  };
}
