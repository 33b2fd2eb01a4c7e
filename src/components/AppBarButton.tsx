import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../theme';
import { AppText } from './AppText';
import type { ButtonAction } from './Button';
import { Icon } from './Icon';
import { createStyles } from './styles/AppBarButton.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

interface AppBarButtonProps extends ButtonAction {
  /** Marks a button that opens a list of choices. */
  hasChevron?: boolean;
  'aria-label'?: string;
}

export function AppBarButton({
  label,
  icon,
  hasChevron,
  'aria-label': ariaLabel = label,
  onPress,
}: AppBarButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      feedback="fade"
      aria-label={ariaLabel}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.body}>
        {icon && <Icon name={icon} size={18} color="onAppBar" />}
        <AppText
          variant="secondaryMedium"
          color="onAppBar"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {hasChevron && <Icon name="chevron-down" size={18} color="onAppBar" />}
      </View>
    </Touchable>
  );
}
