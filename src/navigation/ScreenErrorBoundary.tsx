import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AppBar, ErrorPlaceholder, Screen, ScreenHeader } from '../components';

function ScreenErrorFallback({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const isPushed = useNavigationState(
    state => state.routes[0].key !== route.key,
  );

  return (
    <Screen
      header={
        isPushed ? (
          <ScreenHeader onBack={() => navigation.goBack()} />
        ) : (
          <AppBar title={t('shell.appName')} />
        )
      }
    >
      <ErrorPlaceholder
        title={t('shell.screenError.title')}
        message={t('shell.screenError.message')}
        onRetry={resetErrorBoundary}
      />
    </Screen>
  );
}

/** Confines a render error to its screen, so that navigation keeps working. */
export function ScreenErrorBoundary({
  children,
}: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
      {children}
    </ErrorBoundary>
  );
}
