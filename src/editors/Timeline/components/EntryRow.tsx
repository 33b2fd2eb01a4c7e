import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import { AppText, Card, Touchable, useStyles } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { isInstant } from '../../../models/dates';
import {
  hasEntryText,
  type TimelineEntry,
} from '../../../models/objectTypes/timeline';
import type { ObjectHeader } from '../../../models/records';
import { createStyles } from '../styles/TimelineEditor.styles';
import { MemberChip } from './MemberChip';

const MAX_TEXT_LINES = 6;
// The date column has a fixed width, so that the line between the entries is straight.
const MAX_DATE_FONT_SCALE = 1.3;

interface EntryRowProps {
  entry: TimelineEntry;
  /** Undefined when the entry has no object, or its object is deleted. */
  member: ObjectHeader | undefined;
  isFirst: boolean;
  isLast: boolean;
  isLastOfMonth: boolean;
  isNewest: boolean;
  onEdit: () => void;
}

export function EntryRow({
  entry,
  member,
  isFirst,
  isLast,
  isLastOfMonth,
  isNewest,
  onEdit,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate, formatDayAndTime, formatTime } = useFormatters();
  const { date, text } = entry;
  const title = hasEntryText(entry)
    ? entry.title
    : member?.title || t('objects.untitled');

  return (
    <View style={[styles.row, !isLastOfMonth && styles.spacedRow]}>
      {!isFirst && <View style={[styles.line, styles.lineAboveMarker]} />}
      {!isLast && <View style={[styles.line, styles.lineBelowMarker]} />}
      <View style={[styles.marker, isNewest && styles.filledMarker]} />
      <View aria-hidden style={styles.date}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
        >
          {formatDate(date, { day: 'numeric' })}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}
        >
          {formatDate(date, { weekday: 'short' })}
        </AppText>
      </View>
      <Card style={styles.card}>
        <Touchable
          feedback="fade"
          aria-label={joinDetails([formatDayAndTime(date), title, text])}
          onPress={onEdit}
          style={[styles.content, member && styles.contentAboveChip]}
        >
          {isInstant(date) && (
            <AppText variant="captionMedium" color="textSecondary">
              {formatTime(date)}
            </AppText>
          )}
          {title !== '' && (
            <AppText variant="bodyMedium" numberOfLines={3}>
              {title}
            </AppText>
          )}
          {text !== '' && (
            <AppText
              variant="secondary"
              color={title === '' ? 'text' : 'textSecondary'}
              numberOfLines={MAX_TEXT_LINES}
            >
              {text}
            </AppText>
          )}
        </Touchable>
        {member && (
          <MemberChip member={member} hasTitle={hasEntryText(entry)} />
        )}
      </Card>
    </View>
  );
}
