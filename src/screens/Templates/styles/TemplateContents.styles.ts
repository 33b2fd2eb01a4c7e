import { StyleSheet } from 'react-native';

export const createStyles = () => StyleSheet.create({ card: { height: 148 } });
