import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Chip,
  ChipRow,
  TextField,
  useStyles,
} from '../../../components';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import {
  BUILT_IN_LINK_KINDS,
  MAX_LINK_KIND_LENGTH,
  type RelationDirection,
} from '../../../models/links';
import { createStyles } from './styles/RelationChooser.styles';
import type { KindSelection } from './viewmodel/useLinkForm';

interface RelationChooserProps {
  /** The side from which the kinds are named. */
  direction: RelationDirection;
  /** Scrolls the options sideways, to save height. */
  isSingleRow?: boolean;
  value: KindSelection;
  onChange: (value: KindSelection) => void;
}

export function RelationChooser({
  direction,
  isSingleRow = false,
  value,
  onChange,
}: RelationChooserProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isCustom = value.option === 'custom';
  const isNarrow = useIsWindowNarrow();
  const chipStyle =
    !isSingleRow &&
    (isNarrow ? styles.halfWidthOption : styles.thirdWidthOption);
  const chips = (
    <>
      {BUILT_IN_LINK_KINDS.map(option => (
        <Chip
          key={option}
          role="radio"
          label={t(`links.kinds.${direction}.${option}`)}
          isSelected={value.option === option}
          onPress={() => onChange({ ...value, option })}
          style={chipStyle}
        />
      ))}
      <Chip
        role="radio"
        icon="pencil-outline"
        label={t('links.customKind.option')}
        isSelected={isCustom}
        onPress={() => onChange({ ...value, option: 'custom' })}
        style={chipStyle}
      />
    </>
  );

  return (
    <View style={styles.chooser}>
      <AppText variant="sectionLabel" color="textSecondary">
        {t('links.relation')}
      </AppText>
      <View role="radiogroup" aria-label={t('links.relation')}>
        {isSingleRow ? (
          <ChipRow>{chips}</ChipRow>
        ) : (
          <View style={styles.options}>{chips}</View>
        )}
      </View>
      {isCustom && (
        <TextField
          label={t('links.customKind.label')}
          placeholder={t('links.customKind.placeholder')}
          value={value.customName}
          maxLength={MAX_LINK_KIND_LENGTH}
          autoCapitalize="none"
          enterKeyHint="done"
          onChangeText={customName => onChange({ ...value, customName })}
        />
      )}
    </View>
  );
}
