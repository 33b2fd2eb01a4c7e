import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    row: { flexDirection: 'row' },
    cell: { flex: 1 },
  });
