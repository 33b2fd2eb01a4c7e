import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  IconButton,
  Pill,
  Touchable,
  useStyles,
} from '../../../components';
import type { Pair } from '../../../models/objectTypes/keyValue';
import { createStyles } from '../styles/KeyValueEditor.styles';

const MAX_VALUE_LINES = 6;

interface PairRowProps {
  pair: Pair;
  isDuplicate: boolean;
  isCopied: boolean;
  onEdit: (pair: Pair) => void;
  onCopy: (pair: Pair) => void;
}

function PairRowView({
  pair,
  isDuplicate,
  isCopied,
  onEdit,
  onCopy,
}: PairRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasValue = pair.value !== '';

  return (
    <View style={[styles.row, isCopied && styles.copied]}>
      <Touchable
        feedback="fade"
        onPress={() => onEdit(pair)}
        style={styles.pair}
      >
        <View style={styles.key}>
          <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
            {pair.key}
          </AppText>
          {isDuplicate && (
            <Pill
              tone="warning"
              icon="alert-outline"
              label={t('keyValue.duplicate')}
            />
          )}
        </View>
        <AppText
          variant={hasValue ? 'bodyMedium' : 'secondary'}
          color={hasValue ? 'text' : 'textSecondary'}
          numberOfLines={MAX_VALUE_LINES}
          style={styles.value}
        >
          {hasValue ? pair.value : t('keyValue.noValue')}
        </AppText>
      </Touchable>
      <IconButton
        icon={isCopied ? 'check' : 'content-copy'}
        size={20}
        color={isCopied ? 'primaryStrong' : 'textSecondary'}
        label={t('keyValue.copy', { key: pair.key })}
        disabled={!hasValue}
        onPress={() => onCopy(pair)}
      />
    </View>
  );
}

export const PairRow = memo(PairRowView);
