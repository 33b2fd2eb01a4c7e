import { memo, useMemo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useStyles } from '../../../components';
import { useFirstDayOfWeek } from '../../../hooks/useFirstDayOfWeek';
import { countEventsByDay } from '../../../services/calendar/agenda';
import { getMonthRange, listWeeks } from '../../../services/calendar/months';
import { useListCalendarEventsQuery } from '../../../store/calendarApi';
import { createStyles } from '../styles/MonthView.styles';
import { DayCell } from './DayCell';

interface MonthPageProps {
  calendarId: string;
  monthIndex: number;
  position: SharedValue<number>;
  today: string;
  /** Null on the two months that are only seen during a swipe. */
  selectedDay: string | null;
  onSelectDay: (day: string) => void;
}

function MonthPageContent({
  calendarId,
  monthIndex,
  position,
  today,
  selectedDay,
  onSelectDay,
}: MonthPageProps): ReactElement {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const firstDayOfWeek = useFirstDayOfWeek();
  const days = useMemo(() => getMonthRange(monthIndex), [monthIndex]);
  const { data: events } = useListCalendarEventsQuery({ calendarId, ...days });
  const countsByDay = useMemo(
    () => countEventsByDay(events ?? [], days),
    [events, days],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (monthIndex - position.value) * width }],
  }));
  const isAdjacent = selectedDay === null;

  function renderDay(day: string): ReactElement {
    const eventCount = countsByDay.get(day);
    return eventCount === undefined ? (
      <View key={day} style={styles.day} />
    ) : (
      <DayCell
        key={day}
        day={day}
        eventCount={eventCount}
        isToday={day === today}
        isSelected={day === selectedDay}
        disabled={isAdjacent}
        onSelect={onSelectDay}
      />
    );
  }

  return (
    <Animated.View
      aria-hidden={isAdjacent}
      style={[isAdjacent && styles.adjacentPage, animatedStyle]}
    >
      {listWeeks(days, firstDayOfWeek).map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(renderDay)}
        </View>
      ))}
    </Animated.View>
  );
}

export const MonthPage = memo(MonthPageContent);
