import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatAutomationName } from '../../../cards/automations/labels';
import {
  ActionSheet,
  ScreenHeader,
  type IconAction,
} from '../../../components';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import type { AutomationEditorViewModel } from '../viewmodel/useAutomationEditorViewModel';

export function AutomationHeader({
  viewModel,
}: {
  viewModel: AutomationEditorViewModel;
}): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { actions, draft, state } = viewModel;

  const menuAction: IconAction = {
    icon: 'dots-horizontal',
    label: t('common.moreActions'),
    onPress: () => {
      Keyboard.dismiss();
      // The menu's actions read the stored automation.
      draft.flushDraft();
      setIsMenuVisible(true);
    },
  };

  return (
    <>
      <ScreenHeader
        title={t('automationEditor.title')}
        tile={{ icon: 'lightning-bolt-outline', color: 'primary' }}
        actions={actions ? [actions.history, menuAction] : []}
        onBack={goBack}
      />
      <ActionSheet
        isVisible={isMenuVisible}
        title={formatAutomationName(state.content?.name ?? '')}
        actions={actions ? [actions.duplicate, actions.delete] : []}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}
