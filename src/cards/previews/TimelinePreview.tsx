import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { useMembers } from '../../hooks/useMembers';
import {
  isEntryVisible,
  listEntryObjectIds,
  listOrderedEntries,
  type TimelineBody,
} from '../../models/objectTypes/timeline';
import { createExcerpt } from '../../models/text';
import { joinDetails } from '../joinDetails';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

export function TimelinePreview({
  object: { body },
}: PreviewProps<TimelineBody>): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { data: membersById } = useMembers(listEntryObjectIds(body.entries));
  const entries = listOrderedEntries(body)
    .filter(entry => isEntryVisible(entry, membersById))
    .slice(0, MAX_PREVIEW_LINES);

  if (membersById !== undefined && entries.length === 0) {
    return <PreviewPlaceholder message={t('timeline.empty.title')} />;
  }
  return (
    <PreviewContent>
      {entries.map(({ id, date, title, text, objectId }) => (
        <PreviewLine
          key={id}
          leading={<Icon name="circle-outline" size={10} color="orange" />}
          label={joinDetails([
            title ||
              createExcerpt(text) ||
              (objectId && membersById?.get(objectId)?.title) ||
              t('objects.untitled'),
            formatDay(date),
          ])}
        />
      ))}
    </PreviewContent>
  );
}
