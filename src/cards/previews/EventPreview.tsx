import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Icon } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import {
  getDayRange,
  getEventRange,
  type EventRange,
} from '../../models/eventRange';
import type { TextBody } from '../../models/objectTypes/textBody';
import { createExcerpt } from '../../models/text';
import { PreviewContent, PreviewLine, PreviewText } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';

export function EventPreview({ object }: PreviewProps<TextBody>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDayAndTime, formatTime } = useFormatters();
  const eventRange = getEventRange(object.fields);
  const { location } = object.fields;

  function formatRange(range: EventRange): string {
    const { firstDay, lastDay } = getDayRange(range);
    const formatEnd =
      firstDay === lastDay ? formatTime : formatRelativeDayAndTime;
    const start = formatRelativeDayAndTime(range.start);
    return range.start === range.end
      ? start
      : t('calendar.range', { start, end: formatEnd(range.end) });
  }

  return (
    <PreviewContent>
      <AppText variant="captionMedium">
        {eventRange ? formatRange(eventRange) : t('calendar.event.noDate')}
      </AppText>
      {typeof location === 'string' && location !== '' && (
        <PreviewLine
          label={location}
          leading={
            <Icon name="map-marker-outline" size={14} color="textSecondary" />
          }
        />
      )}
      <PreviewText>
        <AppText variant="caption" color="textSecondary">
          {createExcerpt(object.body.text)}
        </AppText>
      </PreviewText>
    </PreviewContent>
  );
}
