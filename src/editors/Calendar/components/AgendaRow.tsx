import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LinkCount } from '../../../cards/LinkCount';
import { AppText, Icon, Touchable, useStyles } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import type { AgendaItem } from '../../../services/calendar/agenda';
import { createStyles } from '../styles/Agenda.styles';
import { useAgendaRowViewModel } from '../viewmodel/useAgendaRowViewModel';

/** In points at the default text size. They fit "All day" and "12:30 PM". */
const TIME_WIDTH = 48;
const TIME_WITH_PERIOD_WIDTH = 68;

interface AgendaRowProps {
  item: AgendaItem;
  linkCount: number;
  onPress: () => void;
}

export function AgendaRow({
  item,
  linkCount,
  onPress,
}: AgendaRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const uses24HourClock = usePlatform().deviceLocale.uses24HourClock();
  const { fontScale } = useWindowDimensions();
  const timeWidth = uses24HourClock ? TIME_WIDTH : TIME_WITH_PERIOD_WIDTH;
  const { timeLines, detail } = useAgendaRowViewModel(item);
  const [firstLine, secondLine] = timeLines;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <View style={{ minWidth: timeWidth * fontScale }}>
        <AppText variant="secondaryStrong">{firstLine}</AppText>
        {secondLine ? (
          <AppText variant="caption" color="textSecondary">
            {secondLine}
          </AppText>
        ) : null}
      </View>
      <View style={styles.accent} />
      <View style={styles.fill}>
        <AppText numberOfLines={2}>
          {item.title || t('objects.untitled')}
        </AppText>
        {detail && (
          <View style={styles.detail}>
            <Icon
              name={detail.icon}
              size={14}
              color={detail.color ?? 'textSecondary'}
            />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.fill}
            >
              {detail.text}
            </AppText>
          </View>
        )}
      </View>
      {linkCount > 0 && <LinkCount count={linkCount} />}
    </Touchable>
  );
}
