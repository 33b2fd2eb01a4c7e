import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, OptionSheet, type SheetOption } from '../../../components';
import type { DataObject } from '../../../models/records';
import { useListCalendarsQuery } from '../../../store/calendarApi';
import { ChoiceLabel } from '../../shared/fields/ChoiceLabel';

const NO_CALENDAR = 'none';

interface CalendarRowProps {
  event: DataObject;
  onChange: (calendarId: string | null) => void;
}

export function CalendarRow({
  event,
  onChange,
}: CalendarRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: calendars } = useListCalendarsQuery(event.universeId);
  const emptyOption: SheetOption<string> = {
    value: NO_CALENDAR,
    label: t('calendar.event.noCalendar'),
    icon: 'calendar-remove-outline',
  };
  const options = (calendars ?? []).map(
    ({ id, title }): SheetOption<string> => ({
      value: id,
      label: title || t('objects.untitled'),
      icon: 'calendar-month-outline',
    }),
  );
  const selectedOption =
    options.find(({ value }) => value === event.containerId) ?? emptyOption;

  return (
    <>
      <ListRow
        icon="calendar-month-outline"
        title={t('calendar.event.calendar')}
        trailing={
          calendars && (
            <ChoiceLabel
              text={selectedOption.label}
              isSet={selectedOption !== emptyOption}
            />
          )
        }
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('calendar.event.calendar')}
        options={[...options, emptyOption]}
        value={selectedOption.value}
        onChange={value => onChange(value === NO_CALENDAR ? null : value)}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
