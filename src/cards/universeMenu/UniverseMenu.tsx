import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, PromptDialog } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { UniverseSummary } from '../../models/universes';
import { ExportSheet } from '../export/ExportSheet';
import { DeleteUniverseDialog } from './DeleteUniverseDialog';
import { useUniverseActions } from './useUniverseActions';

interface UniverseMenuProps {
  universe: UniverseSummary;
  isVisible: boolean;
  onClose: () => void;
}

/** The action sheet and the dialogs that follow it. It must stay mounted after `onClose`. */
export function UniverseMenu({
  universe,
  isVisible,
  onClose,
}: UniverseMenuProps): ReactElement {
  const { t } = useTranslation();
  const { openScreen } = useAppNavigation();
  const [visibleDialog, setVisibleDialog] = useState<
    'rename' | 'export' | 'delete' | null
  >(null);
  const { renameUniverse, duplicateUniverse, deleteUniverse } =
    useUniverseActions(universe);

  return (
    <>
      <ActionSheet
        isVisible={isVisible}
        title={universe.name}
        subtitle={t('universes.objectCount', { count: universe.objectCount })}
        actions={[
          {
            icon: 'pencil-outline',
            label: t('common.rename'),
            onPress: () => setVisibleDialog('rename'),
          },
          {
            icon: 'content-copy',
            label: t('common.duplicate'),
            onPress: duplicateUniverse,
          },
          {
            icon: 'tray-arrow-down',
            label: t('fileImport.universeAction'),
            onPress: () => openScreen('Import', { universeId: universe.id }),
          },
          {
            icon: 'tray-arrow-up',
            label: t('fileExport.universeAction'),
            onPress: () => setVisibleDialog('export'),
          },
          {
            icon: 'trash-can-outline',
            label: t('common.delete'),
            isDestructive: true,
            onPress: () => setVisibleDialog('delete'),
          },
        ]}
        onClose={onClose}
      />
      <PromptDialog
        isVisible={visibleDialog === 'rename'}
        title={t('universes.rename.title')}
        label={t('universes.name')}
        initialValue={universe.name}
        confirmLabel={t('common.save')}
        onSubmit={renameUniverse}
        onClose={() => setVisibleDialog(null)}
      />
      <ExportSheet
        isVisible={visibleDialog === 'export'}
        subject={{ kind: 'universe', universeId: universe.id }}
        subtitle={universe.name}
        onClose={() => setVisibleDialog(null)}
      />
      <DeleteUniverseDialog
        isVisible={visibleDialog === 'delete'}
        universe={universe}
        onConfirm={deleteUniverse}
        onClose={() => setVisibleDialog(null)}
      />
    </>
  );
}
