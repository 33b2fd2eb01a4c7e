import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { getLocalDay } from '../../../models/dates';
import {
  createDefaultRange,
  getEventRange,
  isAllDay,
  isEndBeforeStart,
  moveStart,
  toggleAllDay,
  type EventRange,
} from '../../../models/eventRange';
import type { EditorProps } from '../../EditorProps';

interface EventViewModel {
  /** Null when the start was cleared outside this editor. */
  start: string | null;
  end: string | null;
  isAllDay: boolean;
  /** Explains why the last chosen end was rejected. */
  endError: string | undefined;
  toggleAllDay: () => void;
  changeStart: (start: string) => void;
  changeEnd: (end: string) => void;
  changeCalendar: (calendarId: string | null) => void;
}

export function useEventViewModel({
  object,
  session,
}: EditorProps): EventViewModel {
  const { t } = useTranslation();
  const { now } = useFormatters();
  const [isEndRejected, setIsEndRejected] = useState(false);
  const range = getEventRange(object.fields);

  function changeRange(nextRange: EventRange): void {
    const isInvalid = isEndBeforeStart(nextRange);
    setIsEndRejected(isInvalid);
    if (!isInvalid) {
      session.updateObject(event => ({
        ...event,
        fields: { ...event.fields, ...nextRange },
      }));
    }
  }

  return {
    start: range?.start ?? null,
    end: range?.end ?? null,
    isAllDay: range !== null && isAllDay(range),
    endError: isEndRejected ? t('calendar.event.endBeforeStart') : undefined,
    toggleAllDay: () =>
      changeRange(
        toggleAllDay(range ?? createDefaultRange(getLocalDay(now), now)),
      ),
    changeStart: start =>
      changeRange(range ? moveStart(range, start) : { start, end: start }),
    changeEnd: end => changeRange({ start: range?.start ?? end, end }),
    changeCalendar: containerId =>
      session.updateObject(event => ({ ...event, containerId })),
  };
}
