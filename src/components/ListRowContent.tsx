import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { createStyles } from './styles/ListRowContent.styles';
import { useStyles } from './useStyles';

/** From this system font scale, the value and the trailing content go under the title. */
export const STACKED_FONT_SCALE = 1.5;

export interface ListRowContentProps {
  /** A string, or nested `AppText` for partial styling. */
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  value?: string;
  icon?: IconName;
  /** Not interactive, such as an `IconTile`. */
  leading?: ReactNode;
  /** Not interactive, such as a `Pill`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
}

export function ListRowContent({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
}: ListRowContentProps): ReactElement {
  const styles = useStyles(createStyles);
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;

  return (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={titleColor} />
        </View>
      )}
      {leading}
      <View style={isStacked ? styles.stacked : styles.inline}>
        <View style={[styles.labels, !isStacked && styles.inlineLabels]}>
          <AppText color={titleColor} numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={2}
            style={!isStacked && styles.inlineValue}
          >
            {value}
          </AppText>
        ) : null}
        {trailing ? (
          <View style={[styles.trailing, !isStacked && styles.inlineTrailing]}>
            {trailing}
          </View>
        ) : null}
      </View>
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="iconMuted" />
        </View>
      )}
    </>
  );
}
