import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../../hooks/useNow';
import { usePlatform } from '../../../hooks/usePlatform';
import { convertToLocalDate, getLocalDay } from '../../../models/dates';
import { MILLISECONDS_PER_MINUTE } from '../../../models/durations';
import {
  findOpenSession,
  getTotalDuration,
  type TimelogBody,
  type TimelogSession,
} from '../../../models/objectTypes/timelog';
import {
  computePeriodTotals,
  type PeriodTotals,
} from '../../../services/timelogs/periodTotals';
import {
  removeSession,
  saveSession,
  startSession,
  stopSession,
  suggestSession,
} from '../../../services/timelogs/timelogSessions';
import type { EditorProps } from '../../EditorProps';
import { useItemForm, type ItemForm } from '../../shared/items/useItemForm';
import { usePeriodSelection, type PeriodSelection } from './usePeriodSelection';

/** The local hour at which a session that is added to a past period ends by default. */
const SUGGESTED_END_HOUR = 17;

interface TimelogViewModel {
  now: number;
  isEmpty: boolean;
  runningSince: number | undefined;
  totalDurationMs: number;
  selection: PeriodSelection;
  totals: PeriodTotals;
  form: ItemForm<TimelogSession>;
  startTimer: () => void;
  stopTimer: () => void;
  addSession: () => void;
}

export function useTimelogViewModel({
  object: { body },
  session,
}: EditorProps<TimelogBody>): TimelogViewModel {
  const { t } = useTranslation();
  const { clock, idGenerator } = usePlatform();
  const runningSince = findOpenSession(body)?.start;
  // The totals change when the minutes of the running clock do.
  const now = useNow(MILLISECONDS_PER_MINUTE, runningSince);
  const today = getLocalDay(now);
  const selection = usePeriodSelection(today, 'week');
  const { period } = selection;
  const totals = useMemo(
    () => computePeriodTotals(body, period, now),
    [body, period, now],
  );
  const form = useItemForm<TimelogBody, TimelogSession>({
    session,
    saveItem: (current, item) => saveSession(current, item, clock.getTime()),
    removeItem: removeSession,
    deletedMessage: t('timelog.deleted'),
    onSaved: ({ start }) => selection.revealDay(getLocalDay(start)),
  });

  function startTimer(): void {
    session.updateBody(current =>
      startSession(current, clock.getTime(), idGenerator.createId()),
    );
    selection.revealDay(today);
  }

  function addSession(): void {
    const latestEnd =
      period.lastDay < today
        ? convertToLocalDate(period.lastDay).setHours(SUGGESTED_END_HOUR)
        : clock.getTime();
    form.addItem(suggestSession(body, latestEnd, idGenerator.createId()));
  }

  return {
    now,
    isEmpty: body.sessions.length === 0,
    runningSince,
    totalDurationMs: getTotalDuration(body, now),
    selection,
    totals,
    form,
    startTimer,
    stopTimer: () =>
      session.updateBody(current => stopSession(current, clock.getTime())),
    addSession,
  };
}
