import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconColor, type IconName } from './Icon';
import { createStyles } from './styles/ListRowContent.styles';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

export interface ListRowContentProps {
  /** A string, or nested `AppText` for partial styling. */
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  value?: string;
  icon?: IconName;
  iconColor?: IconColor;
  /** Not interactive, such as an `IconTile`. */
  leading?: ReactNode;
  /** Not interactive, such as a `Pill`. */
  trailing?: ReactNode;
  /** An icon or a `Radio`. Unlike `trailing`, it stays at the end of the row with large text. */
  indicator?: ReactNode;
  hasChevron?: boolean;
}

export function ListRowContent({
  title,
  titleColor,
  subtitle,
  value,
  icon,
  iconColor = titleColor,
  leading,
  trailing,
  indicator,
  hasChevron,
}: ListRowContentProps): ReactElement {
  const styles = useStyles(createStyles);
  const isStacked = useIsTextLarge();
  const lineCount = isStacked ? 4 : 2;

  return (
    <>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={iconColor} />
        </View>
      )}
      {leading}
      <View style={isStacked ? styles.stacked : styles.inline}>
        <View style={[styles.labels, !isStacked && styles.inlineLabels]}>
          <AppText color={titleColor} numberOfLines={lineCount}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={lineCount}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText
            variant="secondary"
            color="textSecondary"
            numberOfLines={lineCount}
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
      {indicator}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={20} color="iconMuted" />
        </View>
      )}
    </>
  );
}
