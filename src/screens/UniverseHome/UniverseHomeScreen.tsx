import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { UniverseMenu } from '../../cards/universeMenu/UniverseMenu';
import {
  AddButton,
  EmptyPlaceholder,
  QueryBoundary,
  Screen,
  useStyles,
} from '../../components';
import { RETENTION_DAYS } from '../../models/limits';
import type { ScreenProps } from '../../navigation/types';
import { FirstObjectCard } from './components/FirstObjectCard';
import { NewObjectSheet } from './components/NewObjectSheet';
import { PinnedSection } from './components/PinnedSection';
import { RecentSection } from './components/RecentSection';
import { RunningSection } from './components/RunningSection';
import { TypeSections } from './components/TypeSections';
import { UniverseHeader } from './components/UniverseHeader';
import { createStyles } from './styles/UniverseHomeScreen.styles';
import { useUniverseHomeViewModel } from './viewmodel/useUniverseHomeViewModel';

export function UniverseHomeScreen({
  route,
}: ScreenProps<'UniverseHome'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { universeId } = route.params;
  const viewModel = useUniverseHomeViewModel(universeId);

  return (
    <Screen
      header={
        <UniverseHeader
          universe={viewModel.overviewQuery.data?.universe}
          onBack={viewModel.goBack}
          onSearch={viewModel.openSearch}
          onOpenMenu={() => viewModel.openSheet('menu')}
        />
      }
    >
      <QueryBoundary key={universeId} query={viewModel.overviewQuery}>
        {overview =>
          overview === null ? (
            <EmptyPlaceholder
              icon="trash-can-outline"
              color="neutral"
              title={t('universes.home.deleted.title')}
              message={t('universes.home.deleted.message', {
                dayCount: RETENTION_DAYS,
              })}
              action={{
                label: t('universes.home.deleted.openTrash'),
                onPress: viewModel.openTrash,
              }}
            />
          ) : (
            <>
              <ScrollView contentContainerStyle={styles.content}>
                {overview.universe.objectCount === 0 && (
                  <FirstObjectCard onSelectType={viewModel.openNewObject} />
                )}
                <RunningSection
                  timelogs={viewModel.runningTimelogs}
                  onOpenObject={viewModel.openObject}
                />
                <PinnedSection
                  objects={overview.pinnedObjects}
                  onOpenObject={viewModel.openObject}
                />
                <RecentSection
                  objects={overview.recentObjects}
                  onOpenObject={viewModel.openObject}
                />
                <TypeSections
                  universe={overview.universe}
                  onOpenType={viewModel.openObjectList}
                  onNewType={viewModel.openNewType}
                  onHideUnusedChange={viewModel.setHideUnusedTypes}
                />
              </ScrollView>
              <AddButton
                label={t('universes.newObject.title')}
                onPress={() => viewModel.openSheet('newObject')}
              />
              <NewObjectSheet
                universe={overview.universe}
                isVisible={viewModel.visibleSheet === 'newObject'}
                onSelectType={viewModel.openNewObject}
                onNewType={viewModel.openNewType}
                onClose={viewModel.closeSheet}
              />
              <UniverseMenu
                universe={overview.universe}
                isVisible={viewModel.visibleSheet === 'menu'}
                onClose={viewModel.closeSheet}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
