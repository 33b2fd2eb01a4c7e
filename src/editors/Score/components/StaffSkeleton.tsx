import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../../components';
import { createStyles } from '../styles/ScoreEditor.styles';

export function StaffSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <>
      <View style={styles.skeletonStaff} />
      <View style={styles.skeletonStaff} />
    </>
  );
}
