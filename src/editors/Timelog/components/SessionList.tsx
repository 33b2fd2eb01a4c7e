import { memo, type ReactElement } from 'react';
import { joinDetails } from '../../../cards/joinDetails';
import {
  ActionRow,
  AppText,
  Card,
  ListRow,
  RowGroup,
  useStyles,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatDuration } from '../../../i18n/formatDuration';
import {
  getSessionDuration,
  isOpenSession,
  type TimelogSession,
} from '../../../models/objectTypes/timelog';
import { usePageLimit } from '../../shared/items/usePageLimit';
import { createStyles } from '../styles/TimelogEditor.styles';
import { useSessionTimesFormatter } from '../viewmodel/useSessionTimesFormatter';

interface SessionListProps {
  sessions: readonly TimelogSession[];
  now: number;
  emptyMessage: string;
  onEdit: (session: TimelogSession) => void;
}

function SessionListView({
  sessions,
  now,
  emptyMessage,
  onEdit,
}: SessionListProps): ReactElement {
  const styles = useStyles(createStyles);
  const { formatRelativeDay } = useFormatters();
  const formatSessionTimes = useSessionTimesFormatter();
  const { visibleItems, showMoreAction } = usePageLimit(sessions);

  if (sessions.length === 0) {
    return (
      <Card>
        <AppText variant="secondary" color="textSecondary">
          {emptyMessage}
        </AppText>
      </Card>
    );
  }
  return (
    <RowGroup inset="text">
      {visibleItems.map(session => (
        <ListRow
          key={session.id}
          title={formatRelativeDay(session.start)}
          subtitle={joinDetails([formatSessionTimes(session), session.text])}
          trailing={
            <AppText
              variant="bodyMedium"
              color={isOpenSession(session) ? 'success' : 'text'}
              style={styles.duration}
            >
              {formatDuration(getSessionDuration(session, now))}
            </AppText>
          }
          onPress={() => onEdit(session)}
        />
      ))}
      {showMoreAction && <ActionRow inset="icon" {...showMoreAction} />}
    </RowGroup>
  );
}

export const SessionList = memo(SessionListView);
