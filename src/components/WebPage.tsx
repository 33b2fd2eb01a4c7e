import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../hooks/usePlatform';
import type { WebPageConnection } from '../hooks/useWebPage';
import { ErrorPlaceholder } from './ErrorPlaceholder';
import { createStyles } from './styles/WebPage.styles';
import { useStyles } from './useStyles';

const LOAD_TIMEOUT_MS = 15_000;

interface WebPageProps {
  connection: WebPageConnection;
  html: string;
  /** Read by screen readers only. */
  label: string;
  /** Covers the page until it is ready. */
  placeholder: ReactElement;
}

/** Shows a page from `src/webviews/`. `useWebPage` supplies the connection. */
export const WebPage = memo(function WebPageView({
  connection: { isReady, viewRef, receiveMessage },
  html,
  label,
  placeholder,
}: WebPageProps): ReactElement {
  const { WebView } = usePlatform();
  const styles = useStyles(createStyles);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedAttemptIndex, setFailedAttemptIndex] = useState<number>();

  useEffect(() => {
    if (isReady) {
      return;
    }
    const timeoutId = setTimeout(
      () => setFailedAttemptIndex(attemptIndex),
      LOAD_TIMEOUT_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [attemptIndex, isReady]);

  return (
    <View style={styles.container}>
      <WebView
        key={attemptIndex}
        ref={viewRef}
        html={html}
        label={label}
        onMessage={receiveMessage}
      />
      {!isReady && (
        <View style={styles.overlay}>
          {failedAttemptIndex === attemptIndex ? (
            <ErrorPlaceholder
              onRetry={() => setAttemptIndex(attemptIndex + 1)}
            />
          ) : (
            placeholder
          )}
        </View>
      )}
    </View>
  );
});
