import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../../cards/export/ExportSheet';
import { ObjectPickerSheet } from '../../cards/picker/ObjectPickerSheet';
import {
  AppText,
  EmptyPlaceholder,
  ListRow,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  useStyles,
} from '../../components';
import { createStyles } from './styles/ExportScreen.styles';
import { useExportScreenViewModel } from './viewmodel/useExportScreenViewModel';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useExportScreenViewModel();
  const { selection, setIsPickerVisible } = viewModel;

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader title={t('fileExport.title')} onBack={viewModel.goBack} />
      }
    >
      <QueryBoundary query={viewModel.universes}>
        {universes =>
          universes.length === 0 ? (
            <EmptyPlaceholder
              icon="tray-arrow-up"
              title={t('fileExport.empty.title')}
              message={t('fileExport.empty.message')}
              action={{
                label: t('fileExport.empty.action'),
                onPress: viewModel.openUniverses,
              }}
            />
          ) : (
            <>
              <SectionHeader label={t('fileExport.universesSection')} />
              <RowGroup inset="icon">
                {universes.map(universe => (
                  <ListRow
                    key={universe.id}
                    icon="orbit"
                    title={universe.name}
                    subtitle={t('universes.objectCount', {
                      count: universe.objectCount,
                    })}
                    hasChevron
                    onPress={() => viewModel.selectUniverse(universe)}
                  />
                ))}
              </RowGroup>
              <SectionHeader label={t('fileExport.objectSection')} />
              <RowGroup inset="icon">
                <ListRow
                  icon="file-outline"
                  title={t('fileExport.chooseObject')}
                  subtitle={t('fileExport.objectFormats')}
                  hasChevron
                  onPress={() => setIsPickerVisible(true)}
                />
              </RowGroup>
              <SectionHeader label={t('fileExport.directory.section')} />
              <RowGroup inset="icon">
                <ListRow
                  icon="folder-outline"
                  title={t('fileExport.directory.title')}
                  value={
                    viewModel.directoryName ?? t('fileExport.directory.unset')
                  }
                  hasChevron
                  onPress={viewModel.chooseDirectory}
                />
              </RowGroup>
              <AppText
                variant="secondary"
                color="textSecondary"
                style={styles.hint}
              >
                {t('fileExport.directory.hint')}
              </AppText>
            </>
          )
        }
      </QueryBoundary>
      <ObjectPickerSheet
        isVisible={viewModel.isPickerVisible}
        title={t('fileExport.chooseObject')}
        onPick={viewModel.pickObject}
        onClose={() => setIsPickerVisible(false)}
        onHidden={viewModel.showPickedObject}
      />
      <ExportSheet
        isVisible={selection !== null}
        subject={selection?.subject ?? null}
        subtitle={selection?.name}
        onClose={viewModel.clearSelection}
      />
    </Screen>
  );
}
