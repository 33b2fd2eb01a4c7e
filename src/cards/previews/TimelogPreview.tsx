import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../i18n/formatDuration';
import {
  findOpenSession,
  getSessionDuration,
  getTotalDuration,
  sortNewestFirst,
  type TimelogBody,
} from '../../models/objectTypes/timelog';
import { RunningLabel } from '../timer/RunningLabel';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

export function TimelogPreview({
  object: { body },
}: PreviewProps<TimelogBody>): ReactElement {
  const { t } = useTranslation();
  const { now, formatRelativeDay } = useFormatters();
  const openSession = findOpenSession(body);

  if (body.sessions.length === 0) {
    return <PreviewPlaceholder message={t('timelog.summary_zero')} />;
  }
  return (
    <PreviewContent>
      <AppText variant="heading">
        {formatDuration(getTotalDuration(body, now))}
      </AppText>
      {openSession && <RunningLabel startTime={openSession.start} />}
      {sortNewestFirst(body.sessions)
        .slice(0, MAX_PREVIEW_LINES)
        .filter(session => session !== openSession)
        .map(session => (
          <PreviewLine
            key={session.id}
            label={formatRelativeDay(session.start)}
            value={formatDuration(getSessionDuration(session, now))}
          />
        ))}
    </PreviewContent>
  );
}
