import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, ListRow, Switch } from '../../components';
import type { TextBody } from '../../models/objectTypes/textBody';
import type { EditorProps } from '../EditorProps';
import { DocumentLayout } from '../shared/DocumentLayout';
import { FieldRow, type FieldRowProps } from '../shared/fields/FieldRow';
import { FieldsCard } from '../shared/fields/FieldsCard';
import { useFieldsBinding } from '../shared/fields/useFieldsBinding';
import { NotesInput } from '../shared/NotesInput';
import { ReminderRow } from '../shared/reminders/ReminderRow';
import { CalendarRow } from './components/CalendarRow';
import { EventDateRow } from './components/EventDateRow';
import { useEventViewModel } from './viewmodel/useEventViewModel';

export function EventEditor(props: EditorProps<TextBody>): ReactElement {
  const { t } = useTranslation();
  const fieldsBinding = useFieldsBinding(props);
  const viewModel = useEventViewModel(props);
  const { start, end } = viewModel;

  function renderRow(rowProps: FieldRowProps): ReactElement {
    switch (rowProps.field.key) {
      case 'start':
        return (
          <>
            <ListRow
              icon="weather-sunny"
              title={t('calendar.allDay')}
              trailingControl={
                <Switch
                  label={t('calendar.allDay')}
                  isChecked={viewModel.isAllDay}
                  onChange={viewModel.toggleAllDay}
                />
              }
            />
            <Divider inset="icon" />
            <EventDateRow
              icon="clock-start"
              label={t('calendar.event.starts')}
              value={start}
              onChange={viewModel.changeStart}
            />
          </>
        );
      case 'end':
        return (
          <EventDateRow
            icon="clock-end"
            label={t('calendar.event.ends')}
            value={end}
            error={viewModel.endError}
            onChange={viewModel.changeEnd}
          />
        );
      case 'location':
        return (
          <>
            <CalendarRow
              event={props.object}
              onChange={viewModel.changeCalendar}
            />
            <Divider inset="icon" />
            <FieldRow
              {...rowProps}
              icon="map-marker-outline"
              field={{ ...rowProps.field, label: t('calendar.event.location') }}
            />
          </>
        );
      case 'reminder':
        return <ReminderRow {...rowProps} dateText={start} />;
      default:
        return <FieldRow {...rowProps} />;
    }
  }

  return (
    <DocumentLayout {...props} hasExtraFields={false}>
      <FieldsCard {...fieldsBinding} renderRow={renderRow} />
      <NotesInput {...props} />
    </DocumentLayout>
  );
}
