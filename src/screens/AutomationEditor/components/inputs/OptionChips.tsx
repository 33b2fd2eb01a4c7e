import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, useStyles, type ButtonAction } from '../../../../components';
import { createStyles } from '../../styles/form.styles';
import type { ChipOption } from '../../types';

interface OptionChipsProps {
  options: readonly ChipOption[];
  role?: 'radio' | 'checkbox';
  /** Buttons after the options, such as one that opens a picker. */
  actions?: readonly ButtonAction[];
}

const COLLAPSED_OPTION_COUNT = 10;

/** Offers options in place, so that choosing takes one tap. A selected option is never collapsed. */
export function OptionChips({
  options,
  role = 'radio',
  actions = [],
}: OptionChipsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const primaryOptions = options
    .filter(option => !option.isSecondary)
    .slice(0, COLLAPSED_OPTION_COUNT);
  const visibleOptions = options.filter(
    option =>
      isExpanded || primaryOptions.includes(option) || option.isSelected,
  );
  const hiddenCount = options.length - visibleOptions.length;

  return (
    <View style={styles.chips}>
      {visibleOptions.map(({ id, onSelect, ...chipProps }) => (
        <Chip
          key={id}
          {...chipProps}
          role={role}
          onPress={onSelect}
          style={styles.chip}
        />
      ))}
      {hiddenCount > 0 && (
        <Chip
          icon="chevron-down"
          label={t('automationEditor.moreValues', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {actions.map(action => (
        <Chip key={action.label} {...action} style={styles.chip} />
      ))}
    </View>
  );
}
