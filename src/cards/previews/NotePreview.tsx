import type { ReactElement } from 'react';
import { extractMarkdownText } from '../../models/markdownText';
import type { MarkdownBody } from '../../models/objectTypes/markdownBody';
import type { PreviewProps } from './PreviewProps';
import { MAX_PREVIEW_TEXT_LENGTH, TextPreview } from './TextPreview';

export function NotePreview({
  object,
}: PreviewProps<MarkdownBody>): ReactElement {
  const { visibleText } = extractMarkdownText(
    object.body.text.slice(0, MAX_PREVIEW_TEXT_LENGTH),
  );
  return <TextPreview object={{ ...object, body: { text: visibleText } }} />;
}
