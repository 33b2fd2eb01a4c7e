import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BottomSheet,
  Button,
  IconTile,
  ListRow,
  Notice,
  OperationProgress,
  Radio,
  RowGroup,
  useStyles,
  type ModalProps,
} from '../../components';
import type { ExportSubject } from '../../models/exports';
import { createStyles } from '../styles/ExportSheet.styles';
import { FORMAT_TILES } from './formatTiles';
import { useExportViewModel } from './useExportViewModel';

interface ExportSheetProps extends ModalProps {
  /** It may be null while the sheet is hidden. */
  subject: ExportSubject | null;
  /** The name of the subject. */
  subtitle: string | undefined;
}

function ExportForm({ subject }: { subject: ExportSubject }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useExportViewModel(subject);
  const { progress, errorMessage, savedFileName, missingImageCount } =
    viewModel;

  return (
    <View style={styles.form}>
      <View role="radiogroup" aria-label={t('fileExport.format')}>
        <RowGroup>
          {viewModel.formats.map(format => (
            <ListRow
              key={format}
              role="radio"
              aria-checked={format === viewModel.format}
              isSelected={format === viewModel.format}
              disabled={progress !== null}
              leading={<IconTile {...FORMAT_TILES[format]} />}
              title={t(`fileExport.formats.${format}.name`)}
              subtitle={t(`fileExport.formats.${format}.description`)}
              indicator={<Radio isChecked={format === viewModel.format} />}
              onPress={() => viewModel.selectFormat(format)}
            />
          ))}
        </RowGroup>
      </View>
      {errorMessage !== null && (
        <Notice
          tone="error"
          title={t('fileExport.failed')}
          message={errorMessage}
        />
      )}
      {savedFileName !== null && (
        <Notice
          tone="success"
          title={t('fileExport.saved', { fileName: savedFileName })}
        />
      )}
      {missingImageCount > 0 && (
        <Notice
          tone="warning"
          title={t('fileExport.missingImages', { count: missingImageCount })}
          message={t('fileExport.missingImagesHint')}
        />
      )}
      {progress === null ? (
        <View style={styles.buttons}>
          <Button
            icon="share-variant-outline"
            label={t('fileExport.share')}
            onPress={viewModel.shareFile}
          />
          <Button
            variant="outlined"
            icon="folder-outline"
            label={t('fileExport.save')}
            onPress={viewModel.saveFile}
          />
        </View>
      ) : (
        <OperationProgress {...progress} />
      )}
    </View>
  );
}

/** It stays open under the system's dialog, to show the outcome. Closing it cancels a running export. */
export function ExportSheet({
  subject,
  ...sheetProps
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheetProps} title={t('fileExport.title')}>
      {subject && <ExportForm subject={subject} />}
    </BottomSheet>
  );
}
