import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components';
import type { TextBody } from '../../models/objectTypes/textBody';
import {
  PreviewContent,
  PreviewPlaceholder,
  PreviewText,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

/** Bounds the cost of laying out a long text. */
export const MAX_PREVIEW_TEXT_LENGTH = 2000;

export function TextPreview({ object }: PreviewProps<TextBody>): ReactElement {
  const { t } = useTranslation();
  const text = object.body.text.slice(0, MAX_PREVIEW_TEXT_LENGTH).trim();

  if (text === '') {
    return <PreviewPlaceholder message={t('previews.noText')} />;
  }
  return (
    <PreviewContent>
      <PreviewText>
        <AppText variant="caption" numberOfLines={MAX_PREVIEW_LINES}>
          {text}
        </AppText>
      </PreviewText>
    </PreviewContent>
  );
}
