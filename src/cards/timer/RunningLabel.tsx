import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, useStyles } from '../../components';
import { joinDetails } from '../joinDetails';
import { ElapsedTime } from './ElapsedTime';
import { createStyles } from './styles/RunningLabel.styles';

interface RunningLabelProps {
  startTime: number;
  universeName?: string;
}

export function RunningLabel({
  startTime,
  universeName,
}: RunningLabelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <AppText variant="captionMedium" color="success" style={styles.label}>
      {joinDetails([universeName, t('timelog.running')])}{' '}
      <ElapsedTime startTime={startTime} />
    </AppText>
  );
}
