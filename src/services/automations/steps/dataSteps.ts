import type { ParameterDescriptor } from '../../../models/automations/ParameterDescriptor';
import {
  createObjectItem,
  createTextValue,
} from '../../../models/automations/values';
import { UserFacingError } from '../../../models/errors';
import type { KeyValueBody } from '../../../models/objectTypes/keyValue';
import { ROW_TYPE_ID } from '../../../models/objectTypes/table';
import { createExcerpt } from '../../../models/text';
import { lookUpValue, setValue } from '../../keyValues/pairs';
import { insertRows } from '../../tables/rowWrites';
import { readBodies, updateBodies } from '../liveObjects';
import { writeField } from '../objectFields';
import { loadSchemaCatalog, type FieldOwner } from '../SchemaCatalog';
import type { StepDefinition } from '../StepDefinition';
import { describeTypes } from './descriptors';

const KEY_VALUE_LIST: ParameterDescriptor = {
  key: 'keyValue',
  kind: 'objects',
  typeIds: ['keyvalue'],
  prefix: 'in',
};

const addTableRow: StepDefinition = {
  kind: 'addTableRow',
  category: 'data',
  ...describeTypes('table'),
  parameters: [
    {
      key: 'table',
      kind: 'objects',
      typeIds: ['table'],
      isFixed: true,
      prefix: 'to',
    },
    { key: 'cells', kind: 'cells', ownerKey: 'table', prefix: 'with' },
  ],
  output: 'object',
  outputTypeIds: [ROW_TYPE_ID],
  runStep: ({ args, converter, runWrite }) =>
    runWrite(async transaction => {
      const [table] = args.listObjects('table');
      const schemas = await loadSchemaCatalog(transaction.sql);
      let row: FieldOwner = {
        typeId: ROW_TYPE_ID,
        containerId: table.id,
        title: '',
        fields: {},
      };
      for (const [columnId, value] of args.getCells('cells')) {
        row = writeField(
          row,
          schemas.getField(row, columnId),
          value,
          converter,
        );
      }
      const [id] = await insertRows(transaction, table.id, [row]);
      return { value: [createObjectItem({ ...row, id })], addedTo: [table] };
    }),
};

const lookUpPair: StepDefinition = {
  kind: 'lookUpValue',
  category: 'data',
  ...describeTypes('keyvalue'),
  parameters: [{ key: 'key', kind: 'text' }, KEY_VALUE_LIST],
  output: 'text',
  async runStep(context) {
    const bodies = await readBodies<KeyValueBody>(context, 'keyValue');
    const value = context.args.listTexts('key').flatMap(key => {
      const texts = bodies.flatMap(body => lookUpValue(body, key) ?? []);
      if (texts.length === 0) {
        throw new UserFacingError(
          `Key not found: listCount=${bodies.length}`,
          'steps.errors.missingKey',
          {
            key: createExcerpt(key),
          },
        );
      }
      return texts.flatMap(createTextValue);
    });
    return { value };
  },
};

const setPair: StepDefinition = {
  kind: 'setValue',
  category: 'data',
  ...describeTypes('keyvalue'),
  parameters: [
    { key: 'key', kind: 'text' },
    {
      key: 'value',
      kind: 'text',
      prefix: 'to',
      placeholder: 'empty',
      isInput: true,
    },
    KEY_VALUE_LIST,
  ],
  output: 'text',
  async runStep(context) {
    const key = context.args.getText('key');
    const text = context.args.getText('value');
    const addedTo = await updateBodies<KeyValueBody>(
      context,
      'keyValue',
      (body, transaction) => setValue(body, key, text, transaction.createId()),
    );
    return { value: createTextValue(text), addedTo };
  },
};

export const DATA_STEPS = [addTableRow, lookUpPair, setPair];
