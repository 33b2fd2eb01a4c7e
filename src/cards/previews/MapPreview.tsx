import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembers } from '../../hooks/useMembers';
import { listLocationIds, type MapBody } from '../../models/objectTypes/map';
import { resolvePins } from '../../services/places/pins';
import { MapThumbnail } from '../places/MapThumbnail';
import { PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';

export function MapPreview({
  object: { body },
}: PreviewProps<MapBody>): ReactElement | null {
  const { t } = useTranslation();
  const { data: locationsById } = useMembers(listLocationIds(body));
  const pins = resolvePins(body, locationsById);

  if (locationsById === undefined) {
    return null;
  }
  return pins.length > 0 ? (
    <MapThumbnail pins={pins} />
  ) : (
    <PreviewPlaceholder message={t('map.empty.title')} />
  );
}
