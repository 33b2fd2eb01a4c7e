import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

const DATE_WIDTH = 36;
const LINE_CENTER = 49;
const LINE_WIDTH = 2;
const CARD_LEFT = 68;
const MARKER_SIZE = 12;
const MARKER_CENTER_TOP = 24;

export const createStyles = ({
  colors,
  radius,
  sizes,
  spacing,
  typeColors,
}: Theme) =>
  StyleSheet.create({
    emptyCard: { padding: 0 },
    list: { marginTop: -spacing.xs },
    month: { paddingLeft: CARD_LEFT },
    row: { flexDirection: 'row', gap: CARD_LEFT - DATE_WIDTH },
    spacedRow: { paddingBottom: spacing.sm },
    date: { width: DATE_WIDTH, alignItems: 'flex-end', paddingTop: spacing.md },
    line: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: LINE_CENTER - LINE_WIDTH / 2,
      width: LINE_WIDTH,
      backgroundColor: colors.border,
    },
    lineAboveMarker: { height: MARKER_CENTER_TOP },
    lineBelowMarker: { top: MARKER_CENTER_TOP },
    marker: {
      position: 'absolute',
      top: MARKER_CENTER_TOP - MARKER_SIZE / 2,
      left: LINE_CENTER - MARKER_SIZE / 2,
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      borderRadius: radius.full,
      borderWidth: LINE_WIDTH,
      borderColor: typeColors.orange.base,
      backgroundColor: colors.background,
    },
    filledMarker: { backgroundColor: typeColors.orange.base },
    card: { flex: 1, padding: 0 },
    content: { flexGrow: 1, minHeight: sizes.touchTarget, padding: spacing.md },
    contentAboveChip: { paddingBottom: 0 },
  });
