import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { AppText, useStyles } from '../../../components';
import { useFirstDayOfWeek } from '../../../hooks/useFirstDayOfWeek';
import { useFormatters } from '../../../hooks/useFormatters';
import { listWeeks } from '../../../services/calendar/months';
import { createStyles, MAX_GRID_FONT_SCALE } from '../styles/MonthView.styles';
import type { DaySelection } from '../viewmodel/useDaySelection';
import { useMonthSwipe } from '../viewmodel/useMonthSwipe';
import { MonthHeader } from './MonthHeader';
import { MonthPage } from './MonthPage';

interface MonthViewProps {
  calendarId: string;
  selection: DaySelection;
}

export function MonthView({
  calendarId,
  selection,
}: MonthViewProps): ReactElement {
  const { today, selectedDay, monthIndex, selectDay, selectMonth } = selection;
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatters();
  const firstDayOfWeek = useFirstDayOfWeek();
  const { gesture, position } = useMonthSwipe(monthIndex, selectMonth);
  const [week] = listWeeks({ firstDay: today, lastDay: today }, firstDayOfWeek);

  return (
    <View style={styles.surface}>
      <View style={styles.column}>
        <MonthHeader selection={selection} />
        <View aria-hidden style={styles.week}>
          {week.map(day => (
            <AppText
              key={day}
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
              style={styles.weekday}
            >
              {formatDate(day, { weekday: 'short' })}
            </AppText>
          ))}
        </View>
        <GestureDetector gesture={gesture}>
          <View testID="month-pager" collapsable={false} style={styles.pager}>
            {[monthIndex - 1, monthIndex, monthIndex + 1].map(pageIndex => (
              <MonthPage
                key={pageIndex}
                calendarId={calendarId}
                monthIndex={pageIndex}
                position={position}
                today={today}
                selectedDay={pageIndex === monthIndex ? selectedDay : null}
                onSelectDay={selectDay}
              />
            ))}
          </View>
        </GestureDetector>
      </View>
    </View>
  );
}
