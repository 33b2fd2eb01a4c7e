import type { FieldKind, FieldValue } from '../../src/models/fields';
import type { FieldChange } from '../../src/services/fields/FieldChange';
import { createTestContext } from './createTestContext';

/** A test context with a custom type, "Client", which has one field, "Rate". */
export async function createTypeContext(kind: FieldKind = 'text') {
  const context = await createTestContext({ entitlement: 'full' });
  const { customTypeService, objectService, platform, universe } = context;

  async function createType(name: string, universeId = universe.id) {
    const id = platform.idGenerator.createId();
    await customTypeService.saveType({
      id,
      universeId,
      name,
      icon: 'tag-outline',
      color: 'slate',
    });
    return id;
  }

  const typeId = await createType('Client');
  const { key } = await customTypeService.addField(typeId, 'Rate', kind);

  async function createClient(value: FieldValue) {
    const { id } = await context.createObject(typeId, 'Kiln', {
      fields: { [key]: value },
    });
    return id;
  }

  function changeField(change: FieldChange) {
    return customTypeService.changeField(typeId, key, change);
  }

  async function readValue(objectId: string) {
    const object = await objectService.findObject(objectId);
    return object?.fields[key];
  }

  async function readType() {
    const allTypes = await customTypeService.listAllTypes();
    return allTypes.find(type => type.id === typeId);
  }

  return {
    ...context,
    typeId,
    key,
    createType,
    createClient,
    changeField,
    readValue,
    readType,
  };
}
