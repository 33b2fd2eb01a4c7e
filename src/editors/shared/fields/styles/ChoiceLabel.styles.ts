import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    label: { flexShrink: 1, textAlign: 'right' },
  });
