import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    faded: { opacity: 0.55 },
  });
