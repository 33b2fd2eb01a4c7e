import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPlaceholder, QueryBoundary } from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { PanelSection } from './PanelSection';
import { QueryRunner, type QueryRunnerProps } from './QueryRunner';

export function QueryMode(
  props: Omit<QueryRunnerProps, 'universe'>,
): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const { universes, universe } = props.querySearch;

  return (
    <QueryBoundary query={universes}>
      {() =>
        universe ? (
          <QueryRunner {...props} universe={universe} />
        ) : (
          <>
            <PanelSection isLast />
            <EmptyPlaceholder
              icon="orbit"
              title={t('search.query.noUniverse.title')}
              message={t('search.query.noUniverse.message')}
              action={{
                label: t('search.query.noUniverse.action'),
                onPress: () => openScreen('Universes'),
              }}
            />
          </>
        )
      }
    </QueryBoundary>
  );
}
