import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({ label: { fontVariant: ['tabular-nums'] } });
