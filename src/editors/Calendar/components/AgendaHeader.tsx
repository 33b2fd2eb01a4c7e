import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ActionRow,
  IconTile,
  ListRow,
  QueryBoundary,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  useStyles,
  type QueryResult,
} from '../../../components';
import { joinDetails } from '../../../cards/joinDetails';
import { useFormatters } from '../../../hooks/useFormatters';
import type { AgendaItem } from '../../../services/calendar/agenda';
import { createStyles } from '../styles/Agenda.styles';
import type { DaySelection } from '../viewmodel/useDaySelection';
import { LONG_DAY_FORMAT } from './dateFormats';

interface AgendaHeaderProps {
  selection: DaySelection;
  agenda: QueryResult<AgendaItem[]>;
  onAddEvent: () => void;
}

/** Also shows the agenda's loading, error and empty states. */
export function AgendaHeader({
  selection: { selectedDay, today },
  agenda,
  onAddEvent,
}: AgendaHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatters();
  const count = agenda.data?.length ?? 0;

  return (
    <View style={[styles.column, styles.header]}>
      <SectionHeader
        label={joinDetails([
          selectedDay === today ? t('time.today') : undefined,
          formatDate(selectedDay, LONG_DAY_FORMAT),
        ])}
        detail={count > 0 ? t('objectTypes.event.count', { count }) : undefined}
      />
      <QueryBoundary query={agenda} skeleton={<SkeletonRows rowCount={2} />}>
        {items =>
          items.length === 0 && (
            <RowGroup>
              <ListRow
                leading={
                  <IconTile
                    icon="calendar-blank-outline"
                    color="orange"
                    size="medium"
                  />
                }
                title={t('calendar.emptyDay')}
                titleColor="textSecondary"
              />
              <ActionRow label={t('calendar.addEvent')} onPress={onAddEvent} />
            </RowGroup>
          )
        }
      </QueryBoundary>
    </View>
  );
}
