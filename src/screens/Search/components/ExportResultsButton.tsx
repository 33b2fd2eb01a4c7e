import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportSheet } from '../../../cards/export/ExportSheet';
import { IconButton } from '../../../components';
import type { QueryRequest } from '../../../services/query/resolver';

export function ExportResultsButton({
  text,
  universeId,
}: QueryRequest): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <IconButton
        icon="tray-arrow-up"
        color="primaryStrong"
        size={20}
        label={t('fileExport.queryAction')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ExportSheet
        isVisible={isSheetVisible}
        subject={{ kind: 'query', text, universeId }}
        subtitle={text}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
