import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, useStyles } from '../../../components';
import { createStyles } from '../styles/UniversesSkeleton.styles';

const CARD_COUNT = 3;

export function UniversesSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.page}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.line, styles.title]} />
          <View style={[styles.line, styles.caption]} />
          <View style={styles.line} />
          <View style={[styles.line, styles.caption]} />
        </Card>
      ))}
    </View>
  );
}
