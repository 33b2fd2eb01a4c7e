import {
  appendMemberIds,
  findPreviousId,
  insertMemberIds,
  removeMemberIds,
} from '../../../src/services/containers/memberIds';

test('appending skips the ids that are members already', () => {
  expect(appendMemberIds(['a', 'b'], ['c', 'a'])).toEqual(['a', 'b', 'c']);
});

test('removing keeps the order of the other members', () => {
  expect(removeMemberIds(['a', 'b', 'c'], ['b'])).toEqual(['a', 'c']);
});

test.each([
  ['c', 0, ['c', 'a', 'deleted', 'b']],
  ['a', 2, ['deleted', 'b', 'c', 'a']],
  ['b', 2, ['a', 'deleted', 'c', 'b']],
  ['new', 3, ['a', 'deleted', 'b', 'c', 'new']],
])(
  'moving %s to visible index %d keeps a deleted member',
  (movedId, toIndex, expectedIds) => {
    const visibleMembers = [{ id: 'a' }, { id: 'b' }, { id: 'c' }];
    const previousId = findPreviousId(visibleMembers, movedId, toIndex);

    expect(
      insertMemberIds(['a', 'deleted', 'b', 'c'], [movedId], previousId),
    ).toEqual(expectedIds);
  },
);
