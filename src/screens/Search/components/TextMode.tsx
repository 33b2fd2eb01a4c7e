import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../components';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import type { TextSearch } from '../viewmodel/useTextSearch';
import { PanelSection } from './PanelSection';
import { TextResults } from './TextResults';
import { TypeFilterBar } from './TypeFilterBar';

interface TextModeProps {
  textSearch: TextSearch;
  /** Shown while the field is blank. */
  idleContent: ReactElement;
}

export function TextMode({
  textSearch,
  idleContent,
}: TextModeProps): ReactElement {
  const { t } = useTranslation();
  const { request, universe, inputRef, updateRequest, recordSearch } =
    textSearch;

  return (
    <>
      <PanelSection>
        <SearchField
          ref={inputRef}
          label={
            universe
              ? t('search.text.searchUniverse', { name: universe.name })
              : t('search.text.searchAll')
          }
          value={request.text}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={text => updateRequest({ text })}
          onSubmitEditing={recordSearch}
        />
      </PanelSection>
      {request.text.trim() === '' ? (
        <>
          <TypeFilterBar textSearch={textSearch} />
          {idleContent}
        </>
      ) : (
        <TextResults textSearch={textSearch} />
      )}
    </>
  );
}
