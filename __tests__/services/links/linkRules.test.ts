import { RecordNotFoundError } from '../../../src/models/errors';
import { createLinkId, normalizeLinkKind } from '../../../src/models/links';
import {
  DuplicateLinkError,
  LinkKindLengthError,
  SelfLinkError,
} from '../../../src/services/links/linkErrors';
import { createLinkTestContext } from './linkTestContext';

test('derives a stable id from the ends and the kind', () => {
  expect(createLinkId('a', 'b', 'peer')).toBe(
    '02e893d6-fb1a-5b95-a11b-2ee6d96d1a30',
  );
});

test.each([
  ['  inspired \n by ', 'inspired by'],
  ['Depends on', 'depends-on'],
  ['PARENT', 'parent'],
  ['Cafe\u0301', 'Café'],
])('normalizes the kind %j to %j', (input, expected) => {
  expect(normalizeLinkKind(input)).toBe(expected);
});

test('rejects a link from an object to itself', async () => {
  const { linkService, taskA } = await createLinkTestContext();

  const result = linkService.createLink(taskA.id, taskA.id, 'reference');

  await expect(result).rejects.toThrow(SelfLinkError);
});

test('rejects a second link with the same ends and kind', async () => {
  const { linkService, taskA, taskB } = await createLinkTestContext();
  await linkService.createLink(taskA.id, taskB.id, 'peer');

  const result = linkService.createLink(taskA.id, taskB.id, 'peer');

  await expect(result).rejects.toThrow(DuplicateLinkError);
});

test('accepts a second link of another kind', async () => {
  const { linkService, listRelations, taskA, taskB } =
    await createLinkTestContext();
  await linkService.createLink(taskA.id, taskB.id, 'peer');

  await linkService.createLink(taskA.id, taskB.id, 'inspired by');

  expect(await listRelations(taskA.id, 'outgoing')).toEqual([
    ['B', 'link', 'inspired by'],
    ['B', 'link', 'peer'],
  ]);
});

test.each(['  ', 'x'.repeat(41)])('rejects the kind %j', async kind => {
  const { linkService, taskA, taskB } = await createLinkTestContext();

  const result = linkService.createLink(taskA.id, taskB.id, kind);

  await expect(result).rejects.toThrow(LinkKindLengthError);
});

test('rejects a link to a deleted object', async () => {
  const { linkService, deleteObject, taskA, taskB } =
    await createLinkTestContext();
  await deleteObject(taskB.id);

  const result = linkService.createLink(taskA.id, taskB.id, 'reference');

  await expect(result).rejects.toThrow(RecordNotFoundError);
});

test('restores a deleted link', async () => {
  const { linkService, listRelations, taskA, taskB } =
    await createLinkTestContext();
  const link = await linkService.createLink(taskA.id, taskB.id, 'child');
  await linkService.deleteLink(link.id);

  await linkService.restoreLink(link);

  expect(await listRelations(taskA.id, 'outgoing')).toEqual([
    ['B', 'link', 'child'],
  ]);
});

test('replaces a link when its kind changes', async () => {
  const { linkService, listRelations, taskA, taskB } =
    await createLinkTestContext();
  const link = await linkService.createLink(taskA.id, taskB.id, 'child');

  await linkService.changeLinkKind(link.id, 'peer');

  expect(await listRelations(taskA.id, 'outgoing')).toEqual([
    ['B', 'link', 'peer'],
  ]);
});

test('keeps a link whose new kind is rejected', async () => {
  const { linkService, listRelations, taskA, taskB } =
    await createLinkTestContext();
  await linkService.createLink(taskB.id, taskA.id, 'depends-on');
  const link = await linkService.createLink(taskA.id, taskB.id, 'child');

  await expect(
    linkService.changeLinkKind(link.id, 'depends-on'),
  ).rejects.toThrow('cycle');

  expect(await listRelations(taskA.id, 'outgoing')).toEqual([
    ['B', 'link', 'child'],
  ]);
});
