import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components';
import { listLiveMembers, useMembers } from '../../hooks/useMembers';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import type { ListBody } from '../../models/objectTypes/list';
import { isObjectDone } from '../rows';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

export function ListPreview({
  object: { body },
}: PreviewProps<ListBody>): ReactElement {
  const { t } = useTranslation();
  const { getType } = useObjectTypes();
  const { data } = useMembers(body.itemIds);
  const items = listLiveMembers(body.itemIds, data);

  if (data && items.length === 0) {
    return <PreviewPlaceholder message={t('cards.noItems')} />;
  }
  return (
    <PreviewContent>
      {items.slice(0, MAX_PREVIEW_LINES).map(item => {
        const { icon, color } = getType(item.typeId);
        return (
          <PreviewLine
            key={item.id}
            label={item.title || t('objects.untitled')}
            isDone={isObjectDone(item)}
            leading={<Icon name={icon} size={16} color={color} />}
          />
        );
      })}
    </PreviewContent>
  );
}
