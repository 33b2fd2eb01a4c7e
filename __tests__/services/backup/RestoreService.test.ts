import { strFromU8, unzipSync } from 'fflate';
import { FreeLimitError } from '../../../src/models/errors';
import { OperationCancelledError } from '../../../src/models/operations';
import {
  createEmptyTestContext,
  createTestContext,
} from '../../support/createTestContext';
import {
  createImage,
  exportUniverse,
  planRestore,
  restoreFile,
} from '../../support/exportFiles';
import { createZip } from '../../support/importFiles';
import { PNG_BYTES } from '../../support/sampleImage';
import { readLiveRecords } from '../../support/universeContent';

/** Studio has an image, and a task that depends on it. */
async function createSource() {
  const context = await createTestContext({ entitlement: 'full' });
  const image = await createImage(context);
  const task = await context.createObject('task', 'Fire');
  await context.linkService.createLink(task.id, image.id, 'depends-on');
  const zip = await exportUniverse(context, 'backup');
  const json = strFromU8(await exportUniverse(context, 'json'));
  return { ...context, image, task, zip, json, file: JSON.parse(json) };
}

function changeByte(bytes, index) {
  return bytes.with(index, bytes[index] + 1);
}

test('a JSON export has the documented members', async () => {
  const { file } = await createSource();

  expect(Object.keys(file)).toEqual([
    'format',
    'formatVersion',
    'universe',
    'objectTypes',
    'objects',
    'links',
    'automations',
    'savedQueries',
  ]);
});

test.each([
  ['an empty file', 'wrongKind', () => ''],
  ['a CSV file', 'wrongKind', () => 'name,price\ntea,3'],
  ['an image', 'wrongKind', () => PNG_BYTES],
  ['other JSON', 'wrongKind', () => '{"objects":[1]}'],
  ['a zip of notes', 'wrongKind', () => createZip({ 'A.md': 'a' })],
  ['half a zip', 'truncated', ({ zip }) => zip.slice(0, 300)],
  ['half a JSON export', 'truncated', ({ json }) => json.slice(0, 500)],
  [
    'a changed byte in an image',
    'damaged',
    ({ zip }) => changeByte(zip, Buffer.from(zip).indexOf('IDAT')),
  ],
  [
    'a trailing comma',
    'invalidJson',
    ({ json }) => json.replace(/}\s*$/, ',}'),
  ],
  [
    'Latin-1 text',
    'notUtf8',
    ({ json }) => Buffer.from(json.replace('Fire', 'Café'), 'latin1'),
  ],
  [
    'a missing list',
    'invalidMember',
    ({ file }) => JSON.stringify({ ...file, links: undefined }),
  ],
  [
    'a link from no object',
    'damaged',
    ({ file }) => JSON.stringify({ ...file, objects: [] }),
  ],
  [
    'a repeated object',
    'invalidRecord',
    ({ file }) =>
      JSON.stringify({ ...file, objects: [...file.objects, file.objects[0]] }),
  ],
  [
    'an invalid body',
    'invalidRecord',
    ({ json }) => json.replace('"width":1', '"width":"1"'),
  ],
  [
    'an image that is text',
    'invalidImage',
    ({ json, image }) =>
      createZip({
        'universe.json': json,
        [`images/${image.body.assetKey}.png`]: 'text',
      }),
  ],
  [
    'a newer version with other records',
    'newer',
    () => '{"objects":[1],"format":"asterism-universe","formatVersion":2}',
  ],
])('rejects %s as %s', async (_name, code, createContent) => {
  const source = await createSource();

  await expect(
    planRestore(source, createContent(source)),
  ).rejects.toMatchObject({ messageKey: `restore.errors.${code}` });
});

test.each([
  [
    'JSON with a BOM, other indentation and another member order',
    ({ file }) =>
      `\uFEFF${JSON.stringify(
        Object.fromEntries(Object.entries(file).reverse()),
        null,
        4,
      )}`,
  ],
  [
    'a backup that was zipped again in a directory',
    ({ zip }) =>
      createZip(
        Object.fromEntries(
          Object.entries(unzipSync(zip)).map(([path, bytes]) => [
            `Studio/${path}`,
            bytes,
          ]),
        ),
      ),
  ],
])('restores %s', async (_name, createContent) => {
  const source = await createSource();

  const { universe } = await restoreFile(source, createContent(source));

  expect(await readLiveRecords(source, universe.id)).toMatchObject({
    objects: [{ title: 'Kiln' }, { title: 'Fire' }],
    links: [{ kind: 'depends-on' }],
  });
});

test('names the member of the universe that is invalid', async () => {
  const source = await createSource();
  source.file.universe.createdAt = '5 March 2027';

  const result = planRestore(source, JSON.stringify(source.file));

  await expect(result).rejects.toMatchObject({
    messageValues: { name: 'universe.createdAt' },
  });
});

test('leaves the original universe unchanged', async () => {
  const source = await createSource();
  const expected = await readLiveRecords(source, source.universe.id);

  await restoreFile(source, source.zip);

  expect(await readLiveRecords(source, source.universe.id)).toEqual(expected);
});

test('counts the images that neither the file nor the device has', async () => {
  const { json } = await createSource();

  const plan = await planRestore(await createEmptyTestContext(), json);

  expect(plan.missingImageCount).toBe(1);
});

test('drops one dependency of a loop', async () => {
  const source = await createSource();
  const [link] = source.file.links;
  const links = [link, { ...link, fromId: link.toId, toId: link.fromId }];

  const outcome = await restoreFile(
    source,
    JSON.stringify({ ...source.file, links }),
  );

  expect(outcome.droppedDependencyCount).toBe(1);
});

test('restores an event that a local edit would reject', async () => {
  const source = await createSource();
  const fields = { start: '2027-03-06', end: '2027-03-05' };
  Object.assign(source.file.objects[1], { typeId: 'event', fields });

  const { universe } = await restoreFile(source, JSON.stringify(source.file));

  expect(
    (await readLiveRecords(source, universe.id)).objects[1].fields,
  ).toEqual(fields);
});

describe('a link to another universe', () => {
  async function createLinkedSource() {
    const context = await createTestContext();
    const trip = await context.createUniverse('Trip');
    const target = await context.createObject('note', 'Kyoto', {
      universeId: trip.id,
    });
    const note = await context.createObject('note', 'Glazes');
    await context.linkService.createLink(note.id, target.id, 'reference');
    return { ...context, target, zip: await exportUniverse(context, 'backup') };
  }

  test('is restored where its target exists', async () => {
    const source = await createLinkedSource();

    const { universe } = await restoreFile(source, source.zip);

    expect((await readLiveRecords(source, universe.id)).links).toMatchObject([
      { toId: source.target.id },
    ]);
  });

  test('is counted where its target is missing', async () => {
    const { zip } = await createLinkedSource();

    const plan = await planRestore(await createEmptyTestContext(), zip);

    expect(plan.unresolvedLinkCount).toBe(1);
  });
});

test('a restore past the free limit is rejected', async () => {
  const source = await createSource();
  await source.createObjects('task', 49);
  const zip = await exportUniverse(source, 'backup');

  await expect(
    restoreFile(await createEmptyTestContext(), zip),
  ).rejects.toThrow(FreeLimitError);
});

test('a restore that is cancelled at its last step leaves no universe and no image', async () => {
  const { zip } = await createSource();
  let time = 0;
  const device = await createEmptyTestContext({
    platform: { clock: { getTime: () => (time += 100) } },
  });
  const controller = new AbortController();
  const onProgress = ({ completedCount, totalCount }) =>
    completedCount === totalCount && controller.abort();

  const result = restoreFile(device, zip, {
    signal: controller.signal,
    onProgress,
  });

  await expect(result).rejects.toThrow(OperationCancelledError);
  expect(await device.universeService.listUniverses()).toEqual([]);
  expect(await device.assetService.listStoredKeys()).toEqual([]);
});
