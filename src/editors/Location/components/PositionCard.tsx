import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatCoordinates } from '../../../cards/places/formatCoordinates';
import {
  AppText,
  Button,
  Card,
  IconButton,
  IconTile,
  Touchable,
  useStyles,
} from '../../../components';
import type { Coordinates } from '../../../models/coordinates';
import { buildPin } from '../../../services/places/pins';
import { MapView } from '../../shared/map/MapView';
import { useCopyCoordinates } from '../../shared/map/useCopyCoordinates';
import { useMapPage } from '../../shared/map/useMapPage';
import { createStyles } from '../styles/PositionCard.styles';

interface PositionCardProps {
  coordinates: Coordinates | null;
  onPick: () => void;
  onType: () => void;
}

/** Takes no gestures, so that the page around it scrolls. */
function StaticMap({
  coordinates,
  onPress,
}: {
  coordinates: Coordinates;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const copyCoordinates = useCopyCoordinates();
  const page = useMapPage({
    pins: [buildPin('location', coordinates)],
    isAlwaysFitted: true,
  });

  return (
    <View>
      <Touchable
        feedback="fade"
        aria-label={formatCoordinates(coordinates, t)}
        onPress={onPress}
      >
        <View aria-hidden style={styles.map}>
          <MapView handle={page} hasZoomButtons={false} />
        </View>
      </Touchable>
      <View style={styles.copyButton}>
        <IconButton
          icon="content-copy"
          size={20}
          label={t('location.copyCoordinates')}
          onPress={() => copyCoordinates(coordinates)}
        />
      </View>
    </View>
  );
}

export function PositionCard({
  coordinates,
  onPick,
  onType,
}: PositionCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <Card style={styles.card}>
      {coordinates ? (
        <StaticMap coordinates={coordinates} onPress={onPick} />
      ) : (
        <View style={styles.placeholder}>
          <IconTile icon="map-marker-outline" color="cyan" size="hero" />
          <AppText variant="bodyStrong" style={styles.placeholderText}>
            {t('location.empty.title')}
          </AppText>
          <AppText
            variant="secondary"
            color="textSecondary"
            style={styles.placeholderText}
          >
            {t('location.empty.message')}
          </AppText>
        </View>
      )}
      <View style={styles.actions}>
        <Button
          variant="text"
          isCompact
          icon="map-outline"
          label={t('location.pickOnMap')}
          onPress={onPick}
        />
        <Button
          variant="text"
          isCompact
          icon="keyboard-outline"
          label={t('location.typeCoordinates')}
          onPress={onType}
        />
      </View>
    </Card>
  );
}
