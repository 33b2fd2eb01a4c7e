import { StyleSheet } from 'react-native';
import type { Theme } from '../../theme';

export const createStyles = ({ radius, sizes, spacing, typography }: Theme) =>
  StyleSheet.create({
    overlay: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    anchor: {
      flex: 1,
      width: '100%',
      maxWidth: sizes.maxContentWidth,
      pointerEvents: 'box-none',
    },
    // Replaces Paper's safe-area padding, which the offset already includes.
    wrapper: { paddingBottom: spacing.md, paddingHorizontal: spacing.gutter },
    snackbar: { margin: 0, borderRadius: radius.md },
    action: { minHeight: sizes.touchTarget },
    actionLabel: typography.secondaryStrong,
  });
