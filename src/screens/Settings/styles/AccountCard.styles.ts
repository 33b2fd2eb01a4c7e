import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const AVATAR_SIZE = 40;

export const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      marginTop: spacing.lg,
      padding: spacing.md,
    },
    inlineCard: { flexDirection: 'row', alignItems: 'center' },
    inlineIdentity: { flex: 1 },
    identity: {
      minHeight: sizes.touchTarget,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
    },
    avatar: {
      width: AVATAR_SIZE,
      height: AVATAR_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.primaryTint,
      borderRadius: radius.full,
    },
    labels: { flex: 1 },
  });
