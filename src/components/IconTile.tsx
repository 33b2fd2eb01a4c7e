import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TypeColor } from '../models/records';
import { isTypeColor, TONE_COLORS, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/IconTile.styles';
import { useStyles } from './useStyles';
import { useTheme } from './useTheme';

const ICON_SIZES = { small: 18, medium: 20, large: 24, hero: 32 };

export type TileColor = TypeColor | Tone;

export interface IconTileProps {
  icon: IconName;
  color: TileColor;
  /** 28, 32, 40 or 64 points. */
  size?: keyof typeof ICON_SIZES;
}

export function IconTile({
  icon,
  color: requestedColor,
  size = 'medium',
}: IconTileProps): ReactElement {
  const { colors, typeColors } = useTheme();
  const styles = useStyles(createStyles);
  // The neutral tint is too close to the light page's colour for a tile.
  const color = requestedColor === 'neutral' ? 'slate' : requestedColor;
  const backgroundColor = isTypeColor(color)
    ? typeColors[color].tile
    : colors[TONE_COLORS[color].background];
  const iconColor = isTypeColor(color) ? color : TONE_COLORS[color].foreground;

  return (
    <View style={[styles.tile, styles[size], { backgroundColor }]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={iconColor} />
    </View>
  );
}
