import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    doneTitle: { textDecorationLine: 'line-through' },
  });
