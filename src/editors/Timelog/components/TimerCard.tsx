import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ElapsedTime } from '../../../cards/timer/ElapsedTime';
import { AppText, Button, Card, Icon, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { getLocalDay } from '../../../models/dates';
import { formatClockDuration } from '../../../models/durations';
import { createStyles } from '../styles/TimelogEditor.styles';

interface TimerCardProps {
  runningSince: number | undefined;
  onStart: () => void;
  onStop: () => void;
}

export function TimerCard({
  runningSince,
  onStart,
  onStop,
}: TimerCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { now, formatTime, formatDayAndTime } = useFormatters();
  const isRunning = runningSince !== undefined;

  function formatStart(start: number): string {
    return getLocalDay(start) === getLocalDay(now)
      ? formatTime(start)
      : formatDayAndTime(start);
  }

  return (
    <Card>
      <View style={styles.status}>
        {isRunning && <Icon name="circle" size={10} color="success" />}
        <AppText
          variant="secondaryMedium"
          color={isRunning ? 'success' : 'textSecondary'}
          style={styles.statusLabel}
        >
          {isRunning
            ? t('timelog.runningSince', { time: formatStart(runningSince) })
            : t('timelog.stopped')}
        </AppText>
      </View>
      <AppText
        role="timer"
        variant="clock"
        color={isRunning ? 'text' : 'textSecondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.clock}
      >
        {isRunning ? (
          <ElapsedTime startTime={runningSince} />
        ) : (
          formatClockDuration(0)
        )}
      </AppText>
      {isRunning ? (
        <Button
          icon="stop-circle-outline"
          label={t('timelog.stop')}
          onPress={onStop}
        />
      ) : (
        <Button
          icon="play-circle-outline"
          label={t('timelog.start')}
          onPress={onStart}
        />
      )}
    </Card>
  );
}
