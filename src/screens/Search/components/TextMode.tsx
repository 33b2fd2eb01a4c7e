import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SearchField, useStyles } from '../../../components';
import { MAX_TITLE_LENGTH } from '../../../models/limits';
import { createStyles } from '../styles/panel.styles';
import type { TextSearch } from '../viewmodel/useTextSearch';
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
  const styles = useStyles(createStyles);
  const { request, universe, inputRef, updateRequest, recordSearch } =
    textSearch;

  return (
    <>
      <View style={styles.section}>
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
      </View>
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
