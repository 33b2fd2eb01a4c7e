import { getLocalDay } from '../../../models/dates';
import { isLinkValue, listScalarValues } from '../../../models/fields';
import { ObjectRepository } from '../../../repositories/ObjectRepository';
import { convertToItems } from '../fieldItems';
import { getLiveHeaders, updateObjects } from '../liveObjects';
import { createFieldReader, writeField } from '../objectFields';
import { loadSchemaCatalog } from '../SchemaCatalog';
import type { StepDefinition } from '../StepDefinition';
import { OBJECTS_INPUT, OBJECTS_OUTPUT } from './descriptors';

const TYPES_WITH_FIELDS = ['task', 'record', 'event', 'location'] as const;

const getField: StepDefinition = {
  kind: 'getField',
  category: 'objects',
  icon: 'form-textbox',
  objectTypeIds: TYPES_WITH_FIELDS,
  parameters: [
    OBJECTS_INPUT,
    { key: 'field', kind: 'field', ownerKey: 'objects' },
  ],
  output: 'any',
  runStep: ({ args, currentTime, runRead }) =>
    runRead(async sql => {
      const readField = createFieldReader(
        await loadSchemaCatalog(sql),
        getLocalDay(currentTime),
      );
      const headers = await getLiveHeaders(sql, args.listObjectIds('objects'));
      const key = args.getOption('field');
      const fields = headers.map(header => readField(header, key));
      const links = fields
        .flatMap(({ value }) => listScalarValues(value))
        .filter(isLinkValue);
      const targetsById = await new ObjectRepository(sql).readLiveHeadersById(
        links.map(link => link.objectId),
      );
      return {
        value: fields.flatMap(({ value, kind }) =>
          convertToItems(value, kind, targetsById),
        ),
      };
    }),
};

const setField: StepDefinition = {
  kind: 'setField',
  category: 'objects',
  icon: 'pencil-outline',
  objectTypeIds: TYPES_WITH_FIELDS,
  parameters: [
    OBJECTS_INPUT,
    { key: 'field', kind: 'field', ownerKey: 'objects', isWritten: true },
    { key: 'value', kind: 'fieldValue', fieldKey: 'field', prefix: 'to' },
  ],
  ...OBJECTS_OUTPUT,
  runStep: ({ args, converter, runWrite }) =>
    runWrite(async transaction => {
      const schemas = await loadSchemaCatalog(transaction.sql);
      const key = args.getOption('field');
      const value = args.getValue('value');
      const objects = await updateObjects(
        transaction,
        args.listObjectIds('objects'),
        object =>
          writeField(object, schemas.getField(object, key), value, converter),
      );
      return { value: objects };
    }),
};

export const FIELD_STEPS = [getField, setField];
