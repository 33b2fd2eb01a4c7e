import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  Chip,
  ChipRow,
  IconButton,
  IconTile,
  useStyles,
  type IconName,
} from '../../../components';
import { createStyles } from '../styles/MapCard.styles';
import type { MapViewModel } from '../viewmodel/useMapViewModel';
import { LinkedObjectChips } from './LinkedObjectChips';
import { describePin, getPinName } from './pinText';

interface CardFrameProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  children?: ReactNode;
}

function CardFrame({
  icon,
  title,
  subtitle,
  actions,
  children,
}: CardFrameProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} color="cyan" size="large" />
        <View accessible aria-live="polite" style={styles.labels}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions ? <View style={styles.actions}>{actions}</View> : null}
      </View>
      {children}
    </Card>
  );
}

/** The card over the map: the selected pin, the ways to add one, or a hint on an empty map. */
export function MapCard({
  viewModel,
}: {
  viewModel: MapViewModel;
}): ReactElement | null {
  const { t } = useTranslation();
  const { selectedPin: pin } = viewModel;

  if (pin) {
    const editLabel = t(pin.label ? 'common.edit' : 'map.pinLabel');
    return (
      <CardFrame
        icon="map-marker-outline"
        title={getPinName(pin, t)}
        subtitle={describePin(pin, t)}
        actions={
          <>
            <Button
              variant="tinted"
              isCompact
              label={pin.location ? t('map.open') : editLabel}
              onPress={() => viewModel.editPin(pin)}
            />
            <IconButton
              icon="dots-horizontal"
              color="textSecondary"
              label={t('map.pinMenu')}
              onPress={() => viewModel.openModal('menu')}
            />
          </>
        }
      >
        {pin.location && <LinkedObjectChips objectId={pin.location.id} />}
      </CardFrame>
    );
  }
  if (viewModel.isPlacing) {
    return (
      <CardFrame
        icon="gesture-tap"
        title={t('map.placement.title')}
        actions={
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('common.cancel')}
            onPress={viewModel.togglePlacing}
          />
        }
      >
        <ChipRow>
          <Chip
            icon="keyboard-outline"
            label={t('map.placement.coordinates')}
            onPress={viewModel.openNewPinForm}
          />
          <Chip
            icon="map-marker-outline"
            label={t('map.placement.location')}
            onPress={() => viewModel.openModal('locations')}
          />
        </ChipRow>
      </CardFrame>
    );
  }
  return viewModel.pins.length === 0 ? (
    <CardFrame
      icon="map-marker-plus-outline"
      title={t('map.empty.title')}
      subtitle={t('map.empty.message')}
    />
  ) : null;
}
