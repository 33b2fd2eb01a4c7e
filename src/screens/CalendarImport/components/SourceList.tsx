import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ListRow,
  RowGroup,
  Switch,
  useStyles,
  useTheme,
} from '../../../components';
import type { SourceCalendar } from '../../../models/calendarImport';
import type { DeviceCalendarInfo } from '../../../platform/DeviceCalendar';
import { createStyles } from '../styles/CalendarImportScreen.styles';

interface SourceListProps {
  deviceCalendars: readonly DeviceCalendarInfo[];
  sourceCalendars: readonly SourceCalendar[];
  onSelect: (source: SourceCalendar, isSelected: boolean) => void;
}

export function SourceList({
  deviceCalendars,
  sourceCalendars,
  onSelect,
}: SourceListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const unlistedCalendars = sourceCalendars
    .filter(source => !deviceCalendars.some(({ id }) => id === source.id))
    .map(source => ({
      ...source,
      accountName: t('calendarImport.unlistedSource'),
      color: colors.iconMuted,
    }));
  const calendars = [...deviceCalendars, ...unlistedCalendars];

  function renderRow(calendar: DeviceCalendarInfo): ReactElement {
    const title = calendar.title || t('objects.untitled');
    return (
      <ListRow
        key={calendar.id}
        leading={
          <View style={[styles.swatch, { backgroundColor: calendar.color }]} />
        }
        title={title}
        subtitle={calendar.accountName}
        trailingControl={
          <Switch
            label={title}
            isChecked={sourceCalendars.some(({ id }) => id === calendar.id)}
            onChange={isChecked => onSelect(calendar, isChecked)}
          />
        }
      />
    );
  }

  return (
    <RowGroup inset="icon">
      {calendars.map(renderRow)}
      {calendars.length === 0 && (
        <ListRow
          icon="calendar-blank-outline"
          title={t('calendarImport.noSources')}
          subtitle={t('calendarImport.noSourcesHint')}
        />
      )}
    </RowGroup>
  );
}
