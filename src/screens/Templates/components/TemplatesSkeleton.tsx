import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, useStyles } from '../../../components';
import { createStyles as createSkeletonStyles } from '../../../components/styles/SkeletonRows.styles';
import { createStyles } from '../styles/TemplateCard.styles';
import { CardGrid } from './CardGrid';

const CARDS = Array.from({ length: 6 }, (_, index) => ({ id: `${index}` }));

export function TemplatesSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  const skeletonStyles = useStyles(createSkeletonStyles);

  return (
    <CardGrid
      items={CARDS}
      renderItem={() => (
        <Card style={styles.card}>
          <View style={[styles.illustration, styles.skeletonIllustration]} />
          <View style={styles.labels}>
            <View style={skeletonStyles.title} />
            <View style={skeletonStyles.subtitle} />
          </View>
        </Card>
      )}
    />
  );
}
