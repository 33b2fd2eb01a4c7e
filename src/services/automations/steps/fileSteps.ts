import { i18n } from '../../../i18n';
import { createTextValue } from '../../../models/automations/values';
import type { ExportFormat } from '../../../models/exports';
import type {
  StepContext,
  StepDefinition,
  StepOutcome,
} from '../StepDefinition';
import { createOptions } from './descriptors';

async function storeUniverseFile(
  { exportService, universeId, signal }: StepContext,
  format: ExportFormat,
): Promise<StepOutcome> {
  const { fileName, missingImageCount: count } =
    await exportService.storeExport(
      { subject: { kind: 'universe', universeId }, format },
      { signal },
    );
  return {
    value: createTextValue(fileName),
    summary:
      count > 0
        ? i18n.t('fileExport.missingImages', { count })
        : i18n.t('fileExport.saved', { fileName }),
  };
}

const backUpUniverse: StepDefinition = {
  kind: 'backUpUniverse',
  category: 'files',
  icon: 'archive-arrow-down-outline',
  objectTypeIds: [],
  parameters: [],
  output: 'text',
  runStep: context => storeUniverseFile(context, 'backup'),
};

const exportUniverse: StepDefinition = {
  kind: 'exportUniverse',
  category: 'files',
  icon: 'tray-arrow-up',
  objectTypeIds: [],
  parameters: [
    {
      key: 'fileFormat',
      kind: 'choice',
      options: createOptions(
        ['json', 'markdownArchive'],
        value => `fileExport.formats.${value}.name`,
      ),
      defaultValue: 'json',
    },
  ],
  output: 'text',
  runStep: context =>
    storeUniverseFile(
      context,
      context.args.getOption<ExportFormat>('fileFormat'),
    ),
};

export const FILE_STEPS = [backUpUniverse, exportUniverse];
