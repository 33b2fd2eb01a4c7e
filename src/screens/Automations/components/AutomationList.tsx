import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroupItem, SectionHeader, useStyles } from '../../../components';
import { createStyles } from '../../../components/styles/RowList.styles';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import type {
  AutomationItem,
  AutomationsViewModel,
} from '../viewmodel/useAutomationsViewModel';
import { AutomationRow } from './AutomationRow';

interface AutomationListProps {
  items: readonly AutomationItem[];
  viewModel: AutomationsViewModel;
}

export function AutomationList({
  items,
  viewModel,
}: AutomationListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasTiles = !useIsWindowNarrow();
  const { manualRun } = viewModel;

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.automation.id}
      renderItem={({
        item: {
          automation,
          trigger,
          lastRun,
          universeName,
          groupIndex,
          groupSize,
        },
      }) => (
        <>
          {groupIndex === 0 && (
            <SectionHeader
              label={universeName}
              detail={t('automations.count', { count: groupSize })}
            />
          )}
          <RowGroupItem
            isFirst={groupIndex === 0}
            isLast={groupIndex === groupSize - 1}
            inset={hasTiles ? 'tile' : 'none'}
          >
            <AutomationRow
              automation={automation}
              trigger={trigger}
              hasTile={hasTiles}
              lastRun={lastRun}
              isRunning={manualRun.isRunning(automation.id)}
              onRun={() => manualRun.startRun(automation.id, automation)}
              onEdit={() => viewModel.editAutomation(automation)}
              onOpenMenu={() => viewModel.openMenu(automation)}
            />
          </RowGroupItem>
        </>
      )}
      contentContainerStyle={styles.contentAboveAddButton}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
