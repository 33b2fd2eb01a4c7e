import { createChangeSet } from '../../src/models/ChangeSet';
import { listChangedTags, tags } from '../../src/store/tags';

test('lists one tag for each changed id', () => {
  const changes = {
    recordKinds: new Set(['object' as const]),
    objectIds: new Set(['object-1']),
    typeIds: new Set(['task']),
    universeIds: new Set(['universe-1']),
    relatedObjectIds: new Set(['object-2']),
    preferenceKeys: new Set(['appearance']),
  };

  expect(listChangedTags({ ...createChangeSet(), ...changes })).toEqual([
    tags.recordKind('object'),
    tags.object('object-1'),
    tags.objectsOfType('task'),
    tags.universe('universe-1'),
    tags.relationsOf('object-2'),
    tags.preference('appearance'),
  ]);
});

test('lists one tag for all objects after a bulk write', () => {
  const objectIds = new Set(
    Array.from({ length: 501 }, (_, index) => `object-${index}`),
  );

  expect(listChangedTags({ ...createChangeSet(), objectIds })).toEqual([
    { type: 'objectIds' },
  ]);
});
