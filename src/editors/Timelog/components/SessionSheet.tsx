import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import {
  AppText,
  getErrorMessage,
  ListRow,
  Notice,
  RowGroup,
  TextField,
  useStyles,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatDuration } from '../../../i18n/formatDuration';
import {
  getSessionDuration,
  type TimelogSession,
} from '../../../models/objectTypes/timelog';
import {
  moveSession,
  SessionOverlapError,
} from '../../../services/timelogs/timelogSessions';
import { DatePickerButton } from '../../shared/items/DatePickerButton';
import { ItemFormSheet } from '../../shared/items/ItemFormSheet';
import type { ItemForm } from '../../shared/items/useItemForm';
import { createStyles } from '../styles/TimelogEditor.styles';
import { useSessionTimesFormatter } from '../viewmodel/useSessionTimesFormatter';

interface BoundRowProps {
  bound: 'start' | 'end';
  time: number;
  onChangeDay: (time: number) => void;
  onChangeTime: (time: number) => void;
}

function BoundRow({
  bound,
  time,
  onChangeDay,
  onChangeTime,
}: BoundRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.boundRow}>
      <AppText style={styles.boundLabel}>
        {t(`timelog.form.${bound}.title`)}
      </AppText>
      <DatePickerButton
        mode="date"
        label={t(`timelog.form.${bound}.date`)}
        time={time}
        onChange={onChangeDay}
      />
      <DatePickerButton
        mode="time"
        label={t(`timelog.form.${bound}.time`)}
        time={time}
        onChange={onChangeTime}
      />
    </View>
  );
}

export function SessionSheet({
  form,
}: {
  form: ItemForm<TimelogSession>;
}): ReactElement {
  const { t } = useTranslation();
  const { now, formatRelativeDay } = useFormatters();
  const formatSessionTimes = useSessionTimesFormatter();
  const error = form.state?.error;
  const overlapHint =
    error instanceof SessionOverlapError
      ? joinDetails([
          formatRelativeDay(error.otherSession.start),
          formatSessionTimes(error.otherSession),
        ])
      : undefined;

  return (
    <ItemFormSheet
      form={form}
      addTitle={t('timelog.addSession')}
      editTitle={t('timelog.editSession')}
      notice={
        error && (
          <Notice
            tone="error"
            title={getErrorMessage(error)}
            message={overlapHint}
          />
        )
      }
    >
      {draft => (
        <>
          <RowGroup inset="text">
            <BoundRow
              bound="start"
              time={draft.start}
              onChangeDay={start => form.changeDraft(moveSession(draft, start))}
              onChangeTime={start => form.changeDraft({ start })}
            />
            {draft.end === undefined ? (
              <ListRow
                title={t('timelog.form.end.title')}
                value={t('timelog.form.stillRunning')}
              />
            ) : (
              <BoundRow
                bound="end"
                time={draft.end}
                onChangeDay={end => form.changeDraft({ end })}
                onChangeTime={end => form.changeDraft({ end })}
              />
            )}
            <ListRow
              title={t('timelog.form.duration')}
              value={formatDuration(getSessionDuration(draft, now))}
            />
          </RowGroup>
          <TextField
            label={t('timelog.form.note')}
            placeholder={t('timelog.form.notePlaceholder')}
            enterKeyHint="done"
            value={draft.text ?? ''}
            onChangeText={text => form.changeDraft({ text })}
          />
        </>
      )}
    </ItemFormSheet>
  );
}
