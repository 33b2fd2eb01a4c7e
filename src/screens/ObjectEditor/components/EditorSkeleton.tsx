import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SkeletonRows, useStyles } from '../../../components';
import { createStyles } from '../styles/EditorSkeleton.styles';

export function EditorSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      <View style={styles.title} />
      <SkeletonRows rowCount={3} />
    </View>
  );
}
