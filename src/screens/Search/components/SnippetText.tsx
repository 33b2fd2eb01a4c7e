import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HighlightedText } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { listVisibleFields } from '../../../models/fields';
import type { ObjectHeader } from '../../../models/records';
import type { Snippet } from '../../../models/search';

interface SnippetTextProps {
  snippet: Snippet;
  object: ObjectHeader;
}

function HighlightedDay({ day }: { day: string }): ReactElement {
  const text = useFormatters().formatDate(day, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
  return (
    <HighlightedText text={text} ranges={[{ start: 0, end: text.length }]} />
  );
}

/** Must be nested in a text element. */
export function SnippetText({
  snippet,
  object,
}: SnippetTextProps): ReactElement {
  const { t } = useTranslation();
  const type = useObjectTypes().getType(object.typeId);
  const field = listVisibleFields(type.fields, object.fields).find(
    ({ key }) => key === snippet.fieldKey,
  );

  return (
    <>
      {field && t('search.fieldLabel', { label: field.label })}
      {snippet.kind === 'day' ? (
        <HighlightedDay day={snippet.day} />
      ) : (
        <HighlightedText text={snippet.text} ranges={snippet.ranges} />
      )}
    </>
  );
}
