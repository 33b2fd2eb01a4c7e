import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { UniverseMenu } from '../../cards/universeMenu/UniverseMenu';
import {
  AddButton,
  AppBar,
  Button,
  EmptyPlaceholder,
  PromptDialog,
  QueryBoundary,
  Screen,
  useStyles,
} from '../../components';
import { FreePlanSection } from './components/FreePlanSection';
import { SyncIndicator } from './components/SyncIndicator';
import { UniverseCard } from './components/UniverseCard';
import { UniverseIllustration } from './components/UniverseIllustration';
import { UniversesSkeleton } from './components/UniversesSkeleton';
import { createStyles } from './styles/UniversesScreen.styles';
import { useUniversesViewModel } from './viewmodel/useUniversesViewModel';

export function UniversesScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useUniversesViewModel();
  const createAction = {
    label: t('universes.create.action'),
    onPress: viewModel.openCreateDialog,
  };
  const templateAction = {
    label: t('templates.open'),
    icon: 'shape-outline',
    onPress: viewModel.openTemplates,
  } as const;

  return (
    <Screen
      header={
        <AppBar
          title={t('shell.tabs.universes')}
          trailing={<SyncIndicator />}
        />
      }
    >
      <QueryBoundary
        query={viewModel.universesQuery}
        skeleton={<UniversesSkeleton />}
      >
        {universes =>
          universes.length === 0 ? (
            <EmptyPlaceholder
              illustration={<UniverseIllustration />}
              title={t('universes.empty.title')}
              message={t('universes.empty.message')}
              action={{ ...createAction, icon: 'plus' }}
              secondaryAction={templateAction}
            />
          ) : (
            <>
              <ScrollView contentContainerStyle={styles.content}>
                <View style={styles.cards}>
                  {universes.map(universe => (
                    <UniverseCard
                      key={universe.id}
                      universe={universe}
                      onPress={() => viewModel.openUniverse(universe.id)}
                      onLongPress={() => viewModel.openMenu(universe)}
                    />
                  ))}
                  <Button {...templateAction} variant="outlined" />
                </View>
                {viewModel.isFreePlan && (
                  <FreePlanSection
                    universeCount={universes.length}
                    onUpgrade={viewModel.openUpgrade}
                  />
                )}
              </ScrollView>
              <AddButton {...createAction} />
            </>
          )
        }
      </QueryBoundary>
      <PromptDialog
        isVisible={viewModel.isCreateDialogVisible}
        title={t('universes.create.title')}
        label={t('universes.name')}
        placeholder={t('universes.create.placeholder')}
        confirmLabel={t('common.create')}
        onSubmit={viewModel.createUniverse}
        onClose={viewModel.closeCreateDialog}
      />
      {viewModel.menuUniverse && (
        <UniverseMenu
          universe={viewModel.menuUniverse}
          isVisible={viewModel.isMenuVisible}
          onClose={viewModel.closeMenu}
        />
      )}
    </Screen>
  );
}
