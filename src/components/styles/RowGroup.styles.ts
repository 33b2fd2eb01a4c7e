import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    group: { padding: 0, overflow: 'hidden' },
  });
