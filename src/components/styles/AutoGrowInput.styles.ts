import { StyleSheet } from 'react-native';

export const createStyles = () =>
  StyleSheet.create({
    sizer: { opacity: 0 },
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      overflow: 'hidden',
    },
  });
