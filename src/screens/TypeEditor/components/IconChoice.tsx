import type { ReactElement } from 'react';
import { Icon, Touchable, useStyles, type IconName } from '../../../components';
import { createStyles } from '../styles/Choices.styles';
import { getIconLabel } from '../viewmodel/iconNames';

interface IconChoiceProps {
  icon: IconName;
  isSelected: boolean;
  onSelect: (icon: IconName) => void;
}

export function IconChoice({
  icon,
  isSelected,
  onSelect,
}: IconChoiceProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      role="radio"
      aria-label={getIconLabel(icon)}
      aria-checked={isSelected}
      onPress={() => onSelect(icon)}
      style={[styles.icon, isSelected && styles.selectedIcon]}
    >
      <Icon
        name={icon}
        size={24}
        color={isSelected ? 'primaryStrong' : 'textSecondary'}
      />
    </Touchable>
  );
}
