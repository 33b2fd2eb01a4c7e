import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from './styles/Card.styles';
import { Touchable } from './Touchable';
import { useStyles } from './useStyles';

interface CardProps {
  onPress?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  onPress,
  onLongPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  return onPress || onLongPress ? (
    <Touchable
      onPress={onPress}
      onLongPress={onLongPress}
      style={[styles.card, style]}
      {...viewProps}
    />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
}
