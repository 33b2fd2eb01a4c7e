import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, useStyles } from '../../../components';
import { createStyles } from './styles/MapView.styles';

export function MapSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.skeleton}>
      <Icon name="map-outline" size={48} color="controlOutline" />
    </View>
  );
}
