import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyPlaceholder,
  QueryBoundary,
  useStyles,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createStyles } from '../styles/panel.styles';
import { QueryRunner, type QueryRunnerProps } from './QueryRunner';

export function QueryMode(
  props: Omit<QueryRunnerProps, 'universe'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { openScreen } = useAppNavigation();
  const { universes, universe } = props.querySearch;

  return (
    <QueryBoundary query={universes}>
      {() =>
        universe ? (
          <QueryRunner {...props} universe={universe} />
        ) : (
          <>
            <View style={[styles.section, styles.lastSection]} />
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
