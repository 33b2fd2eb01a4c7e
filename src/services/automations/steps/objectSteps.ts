import { createObjectItem } from '../../../models/automations/values';
import { buildObject } from '../../objects/recordFactory';
import { listQueryMatches } from '../../query/execution';
import { convertToTitle } from '../objectFields';
import type { StepDefinition } from '../StepDefinition';
import { createOptions } from './descriptors';

const runQuery: StepDefinition = {
  kind: 'runQuery',
  category: 'objects',
  icon: 'database-search-outline',
  objectTypeIds: [],
  parameters: [
    { key: 'query', kind: 'query' },
    {
      key: 'scope',
      kind: 'choice',
      prefix: 'in',
      options: createOptions(
        ['universe', 'all'],
        scope => `steps.options.scope.${scope}`,
      ),
      defaultValue: 'universe',
    },
  ],
  output: 'object',
  outputOriginKey: 'query',
  async runStep({ args, currentTime, runRead, universeId }) {
    const request = {
      text: args.getQueryText('query'),
      universeId: args.getOption('scope') === 'all' ? null : universeId,
    };
    const headers = await runRead(sql =>
      listQueryMatches(sql, request, currentTime),
    );
    return { value: headers.map(createObjectItem) };
  },
};

const createObject: StepDefinition = {
  kind: 'createObject',
  category: 'objects',
  icon: 'plus-box-outline',
  objectTypeIds: [],
  parameters: [
    { key: 'type', kind: 'type' },
    { key: 'title', kind: 'text', prefix: 'named' },
  ],
  output: 'object',
  outputOriginKey: 'type',
  async runStep({ args, runWrite, universeId }) {
    const typeId = args.getOption('type');
    const titles = args.listTexts('title').map(convertToTitle);
    const objects = await runWrite(transaction =>
      transaction.saveObjects(
        titles.map(title =>
          buildObject(transaction.createBaseRecord(), {
            universeId,
            typeId,
            title,
          }),
        ),
      ),
    );
    return { value: objects.map(createObjectItem) };
  },
};

export const OBJECT_STEPS = [runQuery, createObject];
