import type { TFunction } from 'i18next';
import type { FieldValues } from '../../models/fields';
import { getAddress, getCoordinates } from '../../models/objectTypes/location';
import { createExcerpt } from '../../models/text';
import { formatCoordinates } from '../places/formatCoordinates';
import type { RowDefinition } from './RowDefinition';

export function describeLocation(fields: FieldValues, t: TFunction): string {
  const coordinates = getCoordinates(fields);
  return (
    createExcerpt(getAddress(fields)) ||
    (coordinates
      ? formatCoordinates(coordinates, t)
      : t('location.empty.title'))
  );
}

export const locationRow: RowDefinition = {
  formatSummary: ({ fields }, { t }) => describeLocation(fields, t),
  hasLongSummary: true,
};
