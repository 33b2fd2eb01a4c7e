import { createTextValue } from '../../../models/automations/values';
import type { MarkdownBody } from '../../../models/objectTypes/markdownBody';
import {
  addMissingBindings,
  bindInsertedObjects,
  findTitleBindings,
} from '../appendedLinks';
import { updateBodies } from '../liveObjects';
import type { StepDefinition } from '../StepDefinition';
import { buildText } from '../textParts';
import { describeTypes, TEXT_INPUT } from './descriptors';

const LIST_ITEM_PATTERN = /^\s*(?:[-*+]|\d+[.)])\s/;
const TABLE_ROW_PATTERN = /^\s*\|/;

/** `addition` starts a paragraph, unless it continues the list or table that ends `source`. */
function appendBlock(source: string, addition: string): string {
  if (source === '' || addition === '') {
    return source + addition;
  }
  const lines = source.replace(/\n$/, '').split('\n');
  const lastLine = lines[lines.length - 1];
  const continuesBlock = [LIST_ITEM_PATTERN, TABLE_ROW_PATTERN].some(
    pattern => pattern.test(lastLine) && pattern.test(addition),
  );
  const separator = continuesBlock || lastLine.trim() === '' ? '\n' : '\n\n';
  return lines.join('\n') + separator + addition;
}

const composeText: StepDefinition = {
  kind: 'composeText',
  category: 'text',
  icon: 'format-text',
  objectTypeIds: [],
  parameters: [{ key: 'text', kind: 'text' }],
  output: 'text',
  async runStep({ args }) {
    return { value: createTextValue(args.getText('text')) };
  },
};

const appendToMarkdown: StepDefinition = {
  kind: 'appendToMarkdown',
  category: 'text',
  ...describeTypes('markdown', 'note'),
  parameters: [
    TEXT_INPUT,
    {
      key: 'document',
      kind: 'objects',
      typeIds: ['markdown', 'note'],
      prefix: 'to',
    },
  ],
  output: 'text',
  async runStep(context) {
    const { args, converter, runRead, universeId } = context;
    const text = args.getText('text');
    const titleBindings = await runRead(sql =>
      findTitleBindings(sql, universeId, text),
    );
    const addedTo = await updateBodies<MarkdownBody>(
      context,
      'document',
      storedBody => {
        const { body, parts } = bindInsertedObjects(
          storedBody,
          args.listParts('text'),
        );
        return {
          ...addMissingBindings(body, titleBindings),
          text: appendBlock(body.text, buildText(parts, converter)),
        };
      },
    );
    return { value: createTextValue(text), addedTo };
  },
};

export const TEXT_STEPS = [composeText, appendToMarkdown];
