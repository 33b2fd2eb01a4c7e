import type { TFunction } from 'i18next';
import { formatCoordinates } from '../../../cards/places/formatCoordinates';
import { getCoordinates } from '../../../models/objectTypes/location';
import type { ResolvedPin } from '../../../services/places/pins';

export function getPinName(
  { label, location }: ResolvedPin,
  t: TFunction,
): string {
  return label || t(location ? 'objects.untitled' : 'map.defaultPinName');
}

export function describePin(pin: ResolvedPin, t: TFunction): string {
  return pin.location && getCoordinates(pin.location.fields) === null
    ? t('map.unplacedLocation')
    : formatCoordinates(pin, t);
}
