import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../cards/picker/ObjectPickerSheet';
import { UniversePickerSheet } from '../../cards/UniversePickerSheet';
import {
  ActionSheet,
  AddButton,
  AppBar,
  EmptyPlaceholder,
  QueryBoundary,
  Screen,
} from '../../components';
import { AutomationIllustration } from './components/AutomationIllustration';
import { AutomationList } from './components/AutomationList';
import {
  useAutomationsViewModel,
  type AutomationItem,
} from './viewmodel/useAutomationsViewModel';

export function AutomationsScreen(): ReactElement {
  const { t } = useTranslation();
  const viewModel = useAutomationsViewModel();
  const createAction = {
    label: t('automations.create'),
    onPress: viewModel.createAutomation,
  };

  function renderItems(items: AutomationItem[]): ReactElement {
    if (!viewModel.hasUniverse) {
      return (
        <EmptyPlaceholder
          illustration={<AutomationIllustration />}
          title={t('automations.noUniverse.title')}
          message={t('automations.noUniverse.message')}
          action={{
            label: t('automations.noUniverse.action'),
            onPress: viewModel.openUniverses,
          }}
        />
      );
    }
    if (items.length === 0) {
      return (
        <EmptyPlaceholder
          illustration={<AutomationIllustration />}
          title={t('automations.empty.title')}
          message={t('automations.empty.message')}
          action={{ ...createAction, icon: 'plus' }}
        />
      );
    }
    return (
      <>
        <AutomationList items={items} viewModel={viewModel} />
        <AddButton {...createAction} />
      </>
    );
  }

  return (
    <Screen header={<AppBar title={t('shell.tabs.automations')} />}>
      <QueryBoundary query={viewModel.items}>{renderItems}</QueryBoundary>
      <ActionSheet {...viewModel.menuProps} />
      <UniversePickerSheet {...viewModel.universePickerProps} />
      <ObjectPickerSheet {...viewModel.manualRun.pickerProps} />
    </Screen>
  );
}
