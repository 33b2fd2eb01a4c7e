import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyValueBody } from '../../models/objectTypes/keyValue';
import { createExcerpt } from '../../models/text';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

export function KeyValuePreview({
  object: { body },
}: PreviewProps<KeyValueBody>): ReactElement {
  const { t } = useTranslation();

  if (body.pairs.length === 0) {
    return (
      <PreviewPlaceholder message={t('keyValue.pairCount', { count: 0 })} />
    );
  }
  return (
    <PreviewContent>
      {body.pairs.slice(0, MAX_PREVIEW_LINES).map(({ id, key, value }) => (
        <PreviewLine key={id} label={key} value={createExcerpt(value)} />
      ))}
    </PreviewContent>
  );
}
