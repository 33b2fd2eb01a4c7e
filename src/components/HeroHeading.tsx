import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile, type TileColor } from './IconTile';
import { createStyles } from './styles/HeroHeading.styles';
import { useStyles } from './useStyles';

interface HeroHeadingProps {
  icon: IconName;
  color: TileColor;
  title: string;
  message: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function HeroHeading({
  icon,
  color,
  title,
  message,
  style,
}: HeroHeadingProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.heading, style]}>
      <IconTile icon={icon} color={color} size="hero" />
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}
