import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  IconTile,
  useStyles,
  type IconName,
  type TileColor,
} from '../../../components';
import { createStyles } from '../styles/ImportScreen.styles';

interface ImportHeadingProps {
  icon: IconName;
  color: TileColor;
  title: string;
  message: string;
}

export function ImportHeading({
  icon,
  color,
  title,
  message,
}: ImportHeadingProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.heading}>
      <IconTile icon={icon} color={color} size="hero" />
      <AppText role="heading" variant="title" style={styles.headingTitle}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.centered}>
        {message}
      </AppText>
    </View>
  );
}
