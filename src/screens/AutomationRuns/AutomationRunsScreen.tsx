import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RUN_STATUS_ICONS } from '../../cards/automations/runStatus';
import {
  EmptyPlaceholder,
  IconTile,
  ListRow,
  QueryBoundary,
  RowList,
  Screen,
  ScreenHeader,
  SectionHeader,
} from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { MAX_RUN_LOG_COUNT } from '../../models/automations/runs';
import { createExcerpt } from '../../models/text';
import type { ScreenProps } from '../../navigation/types';
import { RunSheet } from './components/RunSheet';
import { describeRun } from './viewmodel/describeRun';
import { useRunHistoryViewModel } from './viewmodel/useRunHistoryViewModel';

export function AutomationRunsScreen({
  navigation,
  route,
}: ScreenProps<'AutomationRuns'>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDayAndTime } = useFormatters();
  const viewModel = useRunHistoryViewModel(route.params.automationId);
  const { automationName, runs, selectedRun } = viewModel;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('automations.history.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryBoundary query={runs}>
        {items =>
          items.length === 0 ? (
            <EmptyPlaceholder
              icon="history"
              title={t('automations.history.emptyTitle')}
              message={t('automations.history.emptyMessage', {
                limit: MAX_RUN_LOG_COUNT,
              })}
            />
          ) : (
            <RowList
              items={items}
              header={
                <SectionHeader
                  label={automationName}
                  detail={t('automations.history.scope')}
                />
              }
              renderRow={run => (
                <ListRow
                  leading={<IconTile {...RUN_STATUS_ICONS[run.status]} />}
                  title={formatRelativeDayAndTime(run.startedAt)}
                  subtitle={createExcerpt(run.output) || describeRun(run)}
                  hasChevron
                  onPress={() => viewModel.openRun(run)}
                />
              )}
              onEndReached={runs.loadNextPage}
            />
          )
        }
      </QueryBoundary>
      {selectedRun && (
        <RunSheet
          isVisible={viewModel.isRunVisible}
          title={automationName}
          run={selectedRun}
          onClose={viewModel.closeRun}
        />
      )}
    </Screen>
  );
}
