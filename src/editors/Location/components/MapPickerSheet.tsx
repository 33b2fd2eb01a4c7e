import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCoordinates } from '../../../cards/places/formatCoordinates';
import { BottomSheet, Button, type ModalProps } from '../../../components';
import type { Coordinates } from '../../../models/coordinates';
import { buildPin } from '../../../services/places/pins';
import { MapView } from '../../shared/map/MapView';
import { useMapPage } from '../../shared/map/useMapPage';

const PIN_ID = 'location';

interface PickerMapProps {
  label: string;
  coordinates: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
}

function PickerMap({
  label,
  coordinates,
  onChange,
}: PickerMapProps): ReactElement {
  const page = useMapPage({
    pins: coordinates ? [buildPin(PIN_ID, coordinates, label)] : [],
    selectedPinId: PIN_ID,
    onGesture: gesture => {
      if (gesture.type !== 'selectPin') {
        onChange(gesture.coordinates);
      }
    },
  });
  return <MapView handle={page} />;
}

interface MapPickerSheetProps extends ModalProps {
  label: string;
  initialCoordinates: Coordinates | null;
  onPick: (coordinates: Coordinates) => void;
}

export function MapPickerSheet({
  label,
  initialCoordinates,
  onPick,
  ...modalProps
}: MapPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [pickedCoordinates, setPickedCoordinates] =
    useState<Coordinates | null>(null);
  const coordinates = pickedCoordinates ?? initialCoordinates;

  function confirmPosition(): void {
    if (pickedCoordinates) {
      onPick(pickedCoordinates);
    }
    modalProps.onClose();
  }

  return (
    <BottomSheet
      {...modalProps}
      isTall
      isScrollable={false}
      title={t('location.pickOnMap')}
      subtitle={
        pickedCoordinates
          ? formatCoordinates(pickedCoordinates, t)
          : t('location.pickHint')
      }
      footer={
        <Button
          label={t('location.usePosition')}
          disabled={coordinates === null}
          onPress={confirmPosition}
        />
      }
      onHidden={() => setPickedCoordinates(null)}
    >
      <PickerMap
        label={label}
        coordinates={coordinates}
        onChange={setPickedCoordinates}
      />
    </BottomSheet>
  );
}
