import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    input: { minWidth: 0, padding: 0 },
  });
