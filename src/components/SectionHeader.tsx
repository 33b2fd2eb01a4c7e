import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';
import { createStyles } from './styles/SectionHeader.styles';
import { useIsTextLarge } from './useIsTextLarge';
import { useStyles } from './useStyles';

interface SectionHeaderProps {
  label: string;
  /** Muted text at the end, such as a count. */
  detail?: string;
  action?: ButtonAction;
  trailing?: ReactNode;
}

/** Its height includes the gaps to the sections above and below. */
export function SectionHeader({
  label,
  detail,
  action,
  trailing,
}: SectionHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const isTextLarge = useIsTextLarge();
  return (
    <View style={[styles.header, isTextLarge && styles.wrapping]}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color="textSecondary"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      ) : null}
      {action && (
        <Button {...action} variant="text" isCompact style={styles.action} />
      )}
      {trailing}
    </View>
  );
}
