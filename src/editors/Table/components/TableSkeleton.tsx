import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../components';
import { createStyles } from '../styles/TableSkeleton.styles';

const ROW_COUNT = 7;

export function TableSkeleton(): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, index === 0 && styles.header]}>
          <View style={[styles.cell, styles.titleCell]} />
          <View style={styles.cell} />
          <View style={styles.cell} />
          <View style={styles.cell} />
        </View>
      ))}
    </>
  );
}
