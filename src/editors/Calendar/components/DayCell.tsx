import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Touchable, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { convertToLocalDate } from '../../../models/dates';
import { createStyles, MAX_GRID_FONT_SCALE } from '../styles/MonthView.styles';
import { LONG_DAY_FORMAT } from './dateFormats';

const MAX_MARK_COUNT = 3;

interface DayCellProps {
  day: string;
  eventCount: number;
  isToday: boolean;
  isSelected: boolean;
  disabled: boolean;
  onSelect: (day: string) => void;
}

function DayCellContent({
  day,
  eventCount,
  isToday,
  isSelected,
  disabled,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatNumber } = useFormatters();
  const unselectedColor = isToday ? 'primaryStrong' : 'text';
  const markCount = Math.min(eventCount, MAX_MARK_COUNT);

  return (
    <Touchable
      feedback="fade"
      aria-label={t('calendar.day', {
        day: formatDate(day, LONG_DAY_FORMAT),
        count: eventCount,
      })}
      accessibilityState={{ selected: isSelected }}
      disabled={disabled}
      onPress={() => onSelect(day)}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        >
          {formatNumber(convertToLocalDate(day).getDate())}
        </AppText>
      </View>
      <View style={styles.marks}>
        {Array.from({ length: markCount }, (_, index) => (
          <View key={index} style={styles.mark} />
        ))}
      </View>
    </Touchable>
  );
}

export const DayCell = memo(DayCellContent);
