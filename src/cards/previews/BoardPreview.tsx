import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listLiveMembers, useMembers } from '../../hooks/useMembers';
import {
  listCardIds,
  listColumns,
  type BoardBody,
} from '../../models/objectTypes/board';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

export function BoardPreview({
  object: { body },
}: PreviewProps<BoardBody>): ReactElement {
  const { t } = useTranslation();
  const { data } = useMembers(listCardIds(body));
  const columns = listColumns(body).slice(0, MAX_PREVIEW_LINES);

  if (columns.length === 0) {
    return <PreviewPlaceholder message={t('board.empty.title')} />;
  }
  return (
    <PreviewContent>
      {columns.map(({ id, name, cardIds }) => {
        const count = listLiveMembers(cardIds, data).length;
        const value = data && t('board.cardCount', { count });
        return <PreviewLine key={id} label={name} value={value} />;
      })}
    </PreviewContent>
  );
}
