import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider, IconButton, useStyles } from '../../../components';
import { WebPage } from '../../../components/WebPage';
import page from '../../../webviews/generated/map.json';
import { MapSkeleton } from './MapSkeleton';
import { createStyles } from './styles/MapView.styles';
import type { MapPageHandle } from './useMapPage';

interface MapViewProps {
  handle: MapPageHandle;
  hasZoomButtons?: boolean;
  /** Floats over the bottom of the map. */
  children?: ReactNode;
}

export function MapView({
  handle,
  hasZoomButtons = true,
  children,
}: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.fill}>
      <WebPage
        connection={handle.connection}
        html={page.html}
        label={t('map.label')}
        placeholder={
          <View
            role="progressbar"
            aria-label={t('common.loading')}
            style={styles.fill}
          >
            <MapSkeleton />
          </View>
        }
      />
      <View style={styles.overlay}>
        {hasZoomButtons && handle.connection.isReady && (
          <View style={styles.zoomButtons}>
            <IconButton
              icon="plus"
              label={t('map.zoomIn')}
              onPress={() => handle.changeZoom(1)}
            />
            <Divider inset="none" />
            <IconButton
              icon="minus"
              label={t('map.zoomOut')}
              onPress={() => handle.changeZoom(-1)}
            />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}
