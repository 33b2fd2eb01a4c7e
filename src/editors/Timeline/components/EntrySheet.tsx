import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  getErrorMessage,
  ListRow,
  Notice,
  RowGroup,
  TextField,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getLocalDay, isInstant, replaceDay } from '../../../models/dates';
import type { TimelineEntry } from '../../../models/objectTypes/timeline';
import { TrailingButton } from '../../shared/fields/inputs/TrailingButton';
import { DatePickerButton } from '../../shared/items/DatePickerButton';
import { ItemFormSheet } from '../../shared/items/ItemFormSheet';
import type { ItemForm } from '../../shared/items/useItemForm';
import { EntryObjectRow } from './EntryObjectRow';

interface EntrySheetProps {
  form: ItemForm<TimelineEntry>;
  timelineId: string;
}

export function EntrySheet({
  form,
  timelineId,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const { now } = useFormatters();
  const titleInputRef = useRef<TextInput>(null);
  const error = form.state?.error;

  /** A calendar day gets the current time of day. */
  function getPickerTime(date: string): number {
    return Date.parse(
      isInstant(date) ? date : replaceDay(new Date(now).toISOString(), date),
    );
  }

  function changeDate(date: string): void {
    form.changeDraft({ date });
  }

  return (
    <ItemFormSheet
      form={form}
      addTitle={t('timeline.addEntry')}
      editTitle={t('timeline.editEntry')}
      notice={error && <Notice tone="error" title={getErrorMessage(error)} />}
      onNewItemShown={() => titleInputRef.current?.focus()}
    >
      {({ date, ...draft }) => (
        <>
          <TextField
            ref={titleInputRef}
            label={t('timeline.form.title')}
            enterKeyHint="done"
            value={draft.title}
            onChangeText={title => form.changeDraft({ title })}
          />
          <TextField
            multiline
            label={t('timeline.form.text')}
            value={draft.text}
            onChangeText={text => form.changeDraft({ text })}
          />
          <RowGroup inset="icon">
            <ListRow
              icon="calendar-blank-outline"
              title={t('fields.date.day')}
              trailingControl={
                <DatePickerButton
                  mode="date"
                  label={t('fields.date.day')}
                  time={getPickerTime(date)}
                  onChange={time =>
                    changeDate(replaceDay(date, getLocalDay(time)))
                  }
                />
              }
            />
            <ListRow
              icon="clock-outline"
              title={t('fields.date.time')}
              trailingControl={
                <>
                  <DatePickerButton
                    mode="time"
                    label={t('fields.date.time')}
                    text={
                      isInstant(date) ? undefined : t('fields.date.addTime')
                    }
                    time={getPickerTime(date)}
                    onChange={time => changeDate(new Date(time).toISOString())}
                  />
                  {isInstant(date) && (
                    <TrailingButton
                      icon="close"
                      label={t('fields.date.removeTime')}
                      onPress={() => changeDate(getLocalDay(date))}
                    />
                  )}
                </>
              }
            />
            <EntryObjectRow
              objectId={draft.objectId}
              timelineId={timelineId}
              onChange={objectId => form.changeDraft({ objectId })}
            />
          </RowGroup>
        </>
      )}
    </ItemFormSheet>
  );
}
