import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ConfirmDialog,
  ListRow,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  useStyles,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { LinkList } from './components/LinkList';
import { SetupSteps } from './components/SetupSteps';
import { createStyles } from './styles/ShortcutsScreen.styles';
import { useShortcutsViewModel } from './viewmodel/useShortcutsViewModel';

export function ShortcutsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { goBack } = useAppNavigation();
  const viewModel = useShortcutsViewModel();

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('shortcuts.title')} onBack={goBack} />}
    >
      <SectionHeader label={t('shortcuts.links')} />
      <QueryBoundary query={viewModel.query}>
        {() => (
          <LinkList
            automations={viewModel.automations}
            onCopy={viewModel.copyLink}
          />
        )}
      </QueryBoundary>
      <SectionHeader label={t('shortcuts.setup')} />
      <SetupSteps />
      <RowGroup style={styles.reset}>
        <ListRow
          icon="lock-reset"
          title={t('shortcuts.reset.label')}
          titleColor="error"
          onPress={() => viewModel.openModal('reset')}
        />
      </RowGroup>
      <ConfirmDialog
        {...viewModel.getModalProps('reset')}
        isDestructive
        icon="lock-reset"
        title={t('shortcuts.reset.title')}
        message={t('shortcuts.reset.message')}
        confirmLabel={t('shortcuts.reset.confirm')}
        onConfirm={viewModel.resetLinks}
      />
    </Screen>
  );
}
