import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const BADGE_SIZE = 28;
const CONNECTOR_WIDTH = 2;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: spacing.md },
    connector: {
      position: 'absolute',
      top: 0,
      bottom: -spacing.sm,
      left: (BADGE_SIZE - CONNECTOR_WIDTH) / 2,
      width: CONNECTOR_WIDTH,
      backgroundColor: colors.border,
    },
    firstConnector: { top: BADGE_SIZE },
    lastConnector: { height: BADGE_SIZE },
    badge: {
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      marginTop: spacing.sm + spacing.xxs,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      borderWidth: sizes.hairline,
      borderColor: colors.primary,
      backgroundColor: colors.surface,
    },
    card: { flex: 1, gap: spacing.xs, padding: spacing.md },
    warning: { borderColor: colors.warning },
    error: { borderColor: colors.error },
    name: { paddingRight: 2 * sizes.touchTarget - spacing.lg },
    controls: {
      position: 'absolute',
      top: spacing.xxs,
      right: 0,
      flexDirection: 'row',
    },
    addBadge: { borderColor: colors.border },
    addFrame: {
      flex: 1,
      minHeight: sizes.control,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.lg,
      borderWidth: sizes.hairline,
      borderStyle: 'dashed',
      borderColor: colors.iconMuted,
    },
    addHint: { textAlign: 'center' },
  });
