import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  BottomBar,
  FramedInput,
  IconButton,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/bars.styles';
import type { FindViewModel } from '../viewmodel/useFind';

export function FindBar({ find }: { find: FindViewModel }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { count, index } = find.matches;

  return (
    <BottomBar>
      <View style={[styles.row, styles.findRow]}>
        <FramedInput
          autoFocus
          role="searchbox"
          aria-label={t('notes.find.title')}
          placeholder={t('notes.find.label')}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          submitBehavior="submit"
          value={find.query}
          onChangeText={find.changeQuery}
          onSubmitEditing={() => find.moveMatch(1)}
          style={styles.mainControl}
          trailing={
            find.query !== '' && (
              <AppText
                aria-live="polite"
                variant="caption"
                color="textSecondary"
                style={styles.matchCount}
              >
                {count === 0
                  ? t('notes.find.noMatches')
                  : t('notes.find.position', {
                      position: index + 1,
                      total: count,
                    })}
              </AppText>
            )
          }
        />
        <IconButton
          icon="chevron-up"
          label={t('notes.find.previous')}
          disabled={count === 0}
          onPress={() => find.moveMatch(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('notes.find.next')}
          disabled={count === 0}
          onPress={() => find.moveMatch(1)}
        />
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('notes.find.close')}
          onPress={find.closeFind}
        />
      </View>
    </BottomBar>
  );
}
