import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { TypeColor } from '../models/records';
import { isTypeColor, type ColorName } from '../theme';
import { useTheme } from './useTheme';

export type IconName = MaterialDesignIconsIconName;
export type IconColor = ColorName | TypeColor;

interface IconProps {
  name: IconName;
  size?: number;
  color?: IconColor;
}

/** Hidden from screen readers: the enclosing control carries the label. */
export function Icon({
  name,
  size = 22,
  color = 'textSecondary',
}: IconProps): ReactElement {
  const { colors, typeColors } = useTheme();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={isTypeColor(color) ? typeColors[color].icon : colors[color]}
    />
  );
}
