import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, useStyles, type IconName } from '../../components';
import type { ColorName } from '../../theme';
import { createStyles } from './styles/StatusLine.styles';

interface StatusLineProps {
  icon: IconName;
  color: ColorName;
  text: string;
  textColor?: ColorName;
}

export function StatusLine({
  icon,
  color,
  text,
  textColor = 'textSecondary',
}: StatusLineProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16 * fontScale} color={color} />
      <AppText
        variant="caption"
        color={textColor}
        numberOfLines={3}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}
