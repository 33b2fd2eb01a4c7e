import { StyleSheet } from 'react-native';

const HOME_INDICATOR_HEIGHT = 34;

// The metrics are those of an iOS system sheet, so they do not come from the theme.
export const styles = StyleSheet.create({
  overlay: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.4)' },
  backdrop: { flex: 1 },
  sheet: {
    alignItems: 'center',
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
    paddingBottom: HOME_INDICATOR_HEIGHT,
  },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  action: { justifyContent: 'center', minHeight: 56, paddingHorizontal: 20 },
  pressedAction: { opacity: 0.5 },
  actionLabel: { fontSize: 17, fontWeight: '600' },
});
