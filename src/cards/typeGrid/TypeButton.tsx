import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  AppText,
  Icon,
  IconTile,
  Touchable,
  useStyles,
} from '../../components';
import type { ObjectTypeInfo } from '../../hooks/useObjectTypes';
import { createStyles } from './styles/TypeButton.styles';

/** In points at the default text size. */
const BUTTON_WIDTH = 68;

interface TypeButtonProps {
  label: string;
  /** Without it, the button shows a plus sign in a dashed outline. */
  tile?: Pick<ObjectTypeInfo, 'icon' | 'color'>;
  onPress: () => void;
}

export function TypeButton({
  label,
  tile,
  onPress,
}: TypeButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const width = BUTTON_WIDTH * useWindowDimensions().fontScale;

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { width }]}
    >
      {tile ? (
        <IconTile icon={tile.icon} color={tile.color} size="large" />
      ) : (
        <View style={styles.outline}>
          <Icon name="plus" color="primaryStrong" />
        </View>
      )}
      <AppText
        variant="captionMedium"
        color={tile ? 'text' : 'primaryStrong'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
