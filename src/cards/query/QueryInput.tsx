import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, useStyles } from '../../components';
import { ColoredInput } from '../../components/ColoredInput';
import type { QueryError } from '../../services/query/queryErrors';
import { QuerySyntax } from './QuerySyntax';
import { createStyles } from './styles/QueryInput.styles';
import type { QueryDraft } from './useQueryDraft';

interface QueryInputProps {
  draft: QueryDraft;
  error: QueryError | null;
}

export function QueryInput({ draft, error }: QueryInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <ColoredInput
      aria-label={t('search.query.inputLabel')}
      placeholder={t('search.query.placeholder')}
      variant="code"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      cursor={draft}
      value={draft.text}
      coloredText={<QuerySyntax text={draft.text} errorSpan={error} />}
      isInvalid={error !== null}
      onChangeText={draft.changeText}
      style={error ? styles.inputAbovePosition : styles.input}
      footer={
        error && (
          <View style={styles.position}>
            <Icon name="arrow-up" size={14} color="error" />
            <AppText variant="captionMedium" color="error">
              {t('search.query.position', { position: error.position })}
            </AppText>
          </View>
        )
      }
    />
  );
}
