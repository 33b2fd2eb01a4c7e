import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../../../cards/export/ExportSheet';
import { UniversePickerSheet } from '../../../cards/UniversePickerSheet';
import { Button, useDeferredAction } from '../../../components';
import { useListUniversesQuery } from '../../../store/universesApi';

/** Render it inside the dialog, so that iOS can present its sheets. */
export function BackupOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { data: universes = [] } = useListUniversesQuery();
  const { deferAction, runDeferredAction } = useDeferredAction();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [universeId, setUniverseId] = useState<string | null>(null);

  if (universes.length === 0) {
    return null;
  }
  return (
    <>
      <Button
        variant="tinted"
        icon="archive-outline"
        label={t('fileExport.backUpFirst')}
        onPress={() => setIsPickerVisible(true)}
      />
      <UniversePickerSheet
        isVisible={isPickerVisible}
        title={t('fileExport.chooseUniverse')}
        value={null}
        onChange={id => deferAction(() => setUniverseId(id))}
        onClose={() => setIsPickerVisible(false)}
        onHidden={runDeferredAction}
      />
      <ExportSheet
        isVisible={universeId !== null}
        subject={universeId === null ? null : { kind: 'universe', universeId }}
        subtitle={universes.find(({ id }) => id === universeId)?.name}
        onClose={() => setUniverseId(null)}
      />
    </>
  );
}
