import { i18n } from '../../../i18n';
import { createTextValue } from '../../../models/automations/values';
import { UserFacingError } from '../../../models/errors';
import type { StepDefinition } from '../StepDefinition';
import { TEXT_INPUT } from './descriptors';

const copyToClipboard: StepDefinition = {
  kind: 'copyToClipboard',
  category: 'clipboard',
  icon: 'content-copy',
  objectTypeIds: [],
  parameters: [TEXT_INPUT],
  output: 'text',
  async runStep({ args, clipboard }) {
    const text = args.getText('text');
    if (text === '') {
      return { value: [], summary: i18n.t('steps.summaries.nothingToCopy') };
    }
    await clipboard.writeText(text);
    return {
      value: createTextValue(text),
      summary: i18n.t('steps.summaries.copied'),
    };
  },
};

const pasteFromClipboard: StepDefinition = {
  kind: 'pasteFromClipboard',
  category: 'clipboard',
  icon: 'content-paste',
  objectTypeIds: [],
  parameters: [],
  output: 'text',
  async runStep({ clipboard }) {
    const text = await clipboard.readText();
    if (text === '') {
      throw new UserFacingError(
        'Clipboard has no text',
        'steps.errors.clipboardEmpty',
      );
    }
    return { value: createTextValue(text) };
  },
};

export const CLIPBOARD_STEPS = [copyToClipboard, pasteFromClipboard];
