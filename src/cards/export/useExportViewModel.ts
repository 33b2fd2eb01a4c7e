import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useInlineOperation,
  type InlineOperationState,
} from '../../hooks/useInlineOperation';
import { useServices } from '../../hooks/useServices';
import {
  EXPORT_FORMATS,
  type ExportFormat,
  type ExportSubject,
} from '../../models/exports';

interface ExportViewModel extends InlineOperationState {
  formats: readonly ExportFormat[];
  format: ExportFormat;
  savedFileName: string | null;
  missingImageCount: number;
  selectFormat: (format: ExportFormat) => void;
  shareFile: () => void;
  saveFile: () => void;
}

type Outcome = Pick<ExportViewModel, 'savedFileName' | 'missingImageCount'>;

const NO_OUTCOME: Outcome = { savedFileName: null, missingImageCount: 0 };

export function useExportViewModel(subject: ExportSubject): ExportViewModel {
  const { t } = useTranslation();
  const { exportService } = useServices();
  const { startOperation, ...operationState } = useInlineOperation();
  const formats = EXPORT_FORMATS[subject.kind];
  const [format, setFormat] = useState<ExportFormat>(formats[0]);
  const [outcome, setOutcome] = useState(NO_OUTCOME);

  return {
    ...operationState,
    ...outcome,
    formats,
    format,
    selectFormat: selectedFormat => {
      setFormat(selectedFormat);
      setOutcome(NO_OUTCOME);
    },
    shareFile: () =>
      startOperation(t('fileExport.preparing'), async options => {
        setOutcome(NO_OUTCOME);
        const { missingImageCount } = await exportService.shareExport(
          { subject, format },
          options,
        );
        setOutcome({ savedFileName: null, missingImageCount });
      }),
    saveFile: () =>
      startOperation(t('fileExport.preparing'), async options => {
        setOutcome(NO_OUTCOME);
        const saved = await exportService.saveExport(
          { subject, format },
          options,
        );
        if (saved !== null) {
          setOutcome({
            savedFileName: saved.fileName,
            missingImageCount: saved.missingImageCount,
          });
        }
      }),
  };
}
