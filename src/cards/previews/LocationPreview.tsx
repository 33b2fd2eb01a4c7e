import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, useStyles } from '../../components';
import { getCoordinates } from '../../models/objectTypes/location';
import { MapThumbnail } from '../places/MapThumbnail';
import { describeLocation } from '../rows/locationRow';
import { PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { createStyles } from './styles/LocationPreview.styles';

export function LocationPreview({
  object: { fields },
}: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const coordinates = getCoordinates(fields);
  const description = describeLocation(fields, t);

  if (coordinates === null) {
    return <PreviewPlaceholder message={description} />;
  }
  return (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={1}
        style={styles.description}
      >
        {description}
      </AppText>
      <MapThumbnail pins={[coordinates]} />
    </>
  );
}
