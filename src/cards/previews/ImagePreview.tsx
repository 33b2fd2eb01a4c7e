import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../components';
import type { ImageBody } from '../../models/objectTypes/image';
import { AssetImage } from '../images/AssetImage';
import { PreviewPlaceholder } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { createStyles } from './styles/Preview.styles';

export function ImagePreview({
  object: { body },
}: PreviewProps<ImageBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return body.assetKey === null ? (
    <PreviewPlaceholder message={t('image.empty.title')} />
  ) : (
    <AssetImage assetKey={body.assetKey} style={styles.fill} />
  );
}
