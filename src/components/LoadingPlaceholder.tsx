import {
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HasGutterContext } from './HasGutterContext';
import { SkeletonRows } from './SkeletonRows';
import { createStyles } from './styles/LoadingPlaceholder.styles';
import { useStyles } from './useStyles';

const DELAY_MS = 150;

/** Shows its skeleton after a delay, so that a fast read causes no flash. */
export function LoadingPlaceholder({
  isFullHeight = false,
  children,
}: {
  isFullHeight?: boolean;
  children?: ReactNode;
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasGutter = useContext(HasGutterContext);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!hasDelayElapsed) {
    return null;
  }
  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={isFullHeight && styles.fullHeight}
    >
      {children ?? (
        <View style={[styles.page, !hasGutter && styles.gutter]}>
          <SkeletonRows />
        </View>
      )}
    </View>
  );
}
