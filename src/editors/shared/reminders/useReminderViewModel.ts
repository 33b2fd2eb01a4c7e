import { useTranslation } from 'react-i18next';
import type { SheetOption } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import {
  usePermission,
  type PermissionState,
} from '../../../hooks/usePermission';
import { useServices } from '../../../hooks/useServices';
import { isCalendarDay } from '../../../models/dates';
import type { FieldValue } from '../../../models/fields';
import {
  createReminderTrigger,
  findReminderOption,
  getTriggerTime,
  isWholeDayOffset,
  REMINDER_OFFSETS,
  REMINDER_OPTIONS,
  type ReminderOption,
} from '../../../models/reminders';

export interface ReminderRowProps {
  value: FieldValue;
  /** The due date or start that the reminder precedes. */
  dateText: string | null;
  onChange: (value: FieldValue) => void;
}

type Choice = ReminderOption | 'none';

interface ReminderViewModel {
  choice: Choice;
  choices: SheetOption<Choice>[];
  label: string;
  status: 'unset' | 'upcoming' | 'passed';
  permission: PermissionState;
  selectChoice: (choice: Choice) => void;
}

export function useReminderViewModel({
  value,
  dateText,
  onChange,
}: ReminderRowProps): ReminderViewModel {
  const { t } = useTranslation();
  const { now, formatTime } = useFormatters();
  const permission = usePermission(useServices().reminderService);
  const selectedChoice = findReminderOption(value) ?? 'none';
  const isAllDay = dateText !== null && isCalendarDay(dateText);
  const choices: Choice[] = [
    'none',
    ...REMINDER_OPTIONS.filter(
      option =>
        !isAllDay || isWholeDayOffset(option) || option === selectedChoice,
    ),
  ];

  function getTime(choice: Choice): number | null {
    return dateText === null || choice === 'none'
      ? null
      : getTriggerTime(createReminderTrigger(dateText, choice));
  }

  function formatChoice(choice: Choice): string {
    const time = getTime(choice);
    if (choice === 'none' || time === null) {
      return t(dateText === null ? 'reminders.needsDate' : 'reminders.none');
    }
    const { count, unit } = REMINDER_OFFSETS[choice];
    const offset = t(`reminders.${unit}`, { count });
    if (!isAllDay) {
      return count === 0 ? t('reminders.onTime') : offset;
    }
    const isEarlierDay = count > 0 && isWholeDayOffset(choice);
    return t('time.dayAndTime', {
      day: isEarlierDay ? offset : t('reminders.onTheDay'),
      time: formatTime(time),
    });
  }

  function getStatus(): ReminderViewModel['status'] {
    const time = getTime(selectedChoice);
    if (time === null) {
      return 'unset';
    }
    return time > now ? 'upcoming' : 'passed';
  }

  function selectChoice(choice: Choice): void {
    onChange(choice === 'none' ? null : choice);
    if (choice !== 'none' && permission.status !== 'granted') {
      permission.requestPermission();
    }
  }

  return {
    choice: selectedChoice,
    choices: choices.map(choice => ({
      value: choice,
      label: formatChoice(choice),
    })),
    label: formatChoice(selectedChoice),
    status: getStatus(),
    permission,
    selectChoice,
  };
}
