import { useState, type ReactElement, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { BUNDLED_FILES } from '../../../content/tutorials/files';
import { Icon, useStyles } from '../../components';
import { usePlatform } from '../../hooks/usePlatform';
import { createStyles } from './styles/TutorialThumbnail.styles';

interface TutorialThumbnailProps {
  url: string;
  size: 'small' | 'large';
  /** Centred over the image. */
  children?: ReactNode;
}

export function TutorialThumbnail({
  url,
  size,
  children,
}: TutorialThumbnailProps): ReactElement {
  const { serverConnection } = usePlatform();
  const styles = useStyles(createStyles);
  const [failedUrl, setFailedUrl] = useState<string>();
  const source =
    BUNDLED_FILES[url] ?? serverConnection.url.replace(/\/$/, '') + url;

  return (
    <View style={[styles.frame, styles[size]]}>
      {failedUrl === url ? (
        <View style={[styles.image, styles.frame, styles.placeholder]}>
          <Icon name="movie-open-outline" color="iconMuted" />
        </View>
      ) : (
        <Image
          aria-hidden
          source={typeof source === 'string' ? { uri: source } : source}
          onError={() => setFailedUrl(url)}
          style={styles.image}
        />
      )}
      {children}
    </View>
  );
}
