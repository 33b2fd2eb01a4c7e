import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorPlaceholder } from './ErrorPlaceholder';
import { getErrorMessage } from './getErrorMessage';
import { LoadingPlaceholder } from './LoadingPlaceholder';
import { Notice } from './Notice';
import { createStyles } from './styles/QueryBoundary.styles';
import { useStyles } from './useStyles';

/** The part of an RTK Query result that decides what is shown. */
export interface QueryResult<Data> {
  data?: Data;
  error?: unknown;
  refetch: () => unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryResult<Data>;
  /** Replaces the default skeleton rows. */
  skeleton?: ReactNode;
  isSkeletonFullHeight?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders its children once there is data, and keeps them mounted through refetches and their errors. */
export function QueryBoundary<Data>({
  query,
  skeleton,
  isSkeletonFullHeight,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { data, error, refetch } = query;

  if (data === undefined) {
    return error ? (
      <ErrorPlaceholder message={getErrorMessage(error)} onRetry={refetch} />
    ) : (
      <LoadingPlaceholder isFullHeight={isSkeletonFullHeight}>
        {skeleton}
      </LoadingPlaceholder>
    );
  }
  return (
    <>
      {error ? (
        <Notice
          tone="error"
          title={t('common.refreshError')}
          message={getErrorMessage(error)}
          action={{ label: t('common.retry'), onPress: refetch }}
          style={styles.notice}
        />
      ) : null}
      {children(data)}
    </>
  );
}
