import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, useStyles } from '../../../components';
import { createStyles as createSkeletonStyles } from '../../../components/styles/SkeletonRows.styles';
import { createStyles } from '../styles/TemplateCard.styles';
import { TemplateGrid } from './TemplateGrid';

const CARD_COUNT = 6;

export function TemplatesSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  const skeletonStyles = useStyles(createSkeletonStyles);

  return (
    <TemplateGrid>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={[styles.illustration, styles.skeletonIllustration]} />
          <View style={styles.labels}>
            <View style={skeletonStyles.title} />
            <View style={skeletonStyles.subtitle} />
          </View>
        </Card>
      ))}
    </TemplateGrid>
  );
}
