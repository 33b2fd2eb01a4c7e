import { FreeLimitError } from '../../../src/models/errors';
import { getBodyDefinition } from '../../../src/models/objectTypes';
import { addMembers } from '../../../src/services/containers/members';
import { createTestContext, START_TIME } from '../../support/createTestContext';
import { openSession } from '../../support/editingSessions';

const NEW_NOTE = { kind: 'new', typeId: 'note', title: 'Ideas' } as const;

describe.each([
  {
    typeId: 'list',
    createBody: (id: string) => ({ itemIds: [id] }),
    markdown: '- Pack',
  },
  {
    typeId: 'board',
    createBody: (id: string) => ({
      columns: [{ id: 'next', name: 'Next', cardIds: [id] }],
    }),
    markdown: '## Next\n- Pack',
  },
  {
    typeId: 'grid',
    createBody: (ref: string) => ({
      rowCount: 1,
      columnCount: 1,
      cells: [{ id: 'cell', row: 0, col: 0, kind: 'object', ref }],
    }),
    markdown: '| Pack |\n| --- |',
  },
])('a $typeId', ({ typeId, createBody, markdown }) => {
  async function createContainer() {
    const context = await createTestContext();
    const task = await context.createObject('task', 'Pack');
    const { id } = await context.createObject(typeId, 'Plan', {
      body: createBody(task.id),
    });
    const { session } = await openSession(context, { objectId: id });
    const addNote = () =>
      session.runTransaction((transaction, container) =>
        addMembers(transaction, container, NEW_NOTE, (_body, [noteId]) =>
          createBody(noteId),
        ),
      );
    const readBody = async () =>
      (await context.objectService.findObject(id))?.body;
    return { ...context, id, task, session, addNote, readBody };
  }

  test('lists its own links but not its members', async () => {
    const { id, linkService, createObject } = await createContainer();
    const brief = await createObject('note', 'Brief');
    await linkService.createLink(id, brief.id, 'reference');

    const { outgoing } = await linkService.getRelationSummary(id);

    expect(outgoing).toMatchObject({
      totalCount: 1,
      relations: [{ object: { title: 'Brief' } }],
    });
  });

  test('is a backlink of its member', async () => {
    const { task, linkService } = await createContainer();

    const { incoming } = await linkService.getRelationSummary(task.id);

    expect(incoming.relations).toMatchObject([
      { origin: 'container', object: { title: 'Plan' } },
    ]);
  });

  test('keeps the id of a deleted member, which is not read', async () => {
    const { task, trashService, objectListService, readBody } =
      await createContainer();

    await trashService.deleteObjects([task.id]);

    expect(await readBody()).toEqual(createBody(task.id));
    expect(await objectListService.listItemsByIds([task.id])).toEqual([]);
  });

  test('counts its members in its header', async () => {
    const { id, objectService } = await createContainer();

    const [header] = await objectService.listLiveHeaders([id]);

    expect(header.summary.itemCount).toBe(1);
  });

  test('does not count a deleted member', async () => {
    const { id, task, trashService, objectService } = await createContainer();

    await trashService.deleteObjects([task.id]);

    const [header] = await objectService.listLiveHeaders([id]);
    expect(header.summary.itemCount).toBe(0);
  });

  test('is unchanged when a new member would pass the free limit', async () => {
    const { task, createObjects, addNote, readBody } = await createContainer();
    await createObjects('text', 48);

    await expect(addNote()).rejects.toThrow(FreeLimitError);

    expect(await readBody()).toEqual(createBody(task.id));
  });

  test('undoes a new member and its own change in one step', async () => {
    const { task, session, objectService, addNote, readBody } =
      await createContainer();
    await addNote();

    await session.applyUndoStep('undo');

    expect(await readBody()).toEqual(createBody(task.id));
    expect(await objectService.listRecentHeaders(1, 'note')).toEqual([]);
  });

  test('names an added member in History', async () => {
    const { id, historyService, addNote } = await createContainer();
    await addNote();

    const { onlyInCurrent } = await historyService.compareWithCurrent({
      objectId: id,
      updatedAt: START_TIME,
    });

    expect(onlyInCurrent.lines).toEqual([expect.stringContaining('Ideas')]);
  });

  test('follows its members into a copy', () => {
    const body = getBodyDefinition(typeId).remapIds?.(
      createBody('original'),
      () => 'copy',
    );

    expect(body).toEqual(createBody('copy'));
  });

  test('names its members in Markdown', () => {
    const titlesById = new Map([['task', 'Pack']]);

    expect(
      getBodyDefinition(typeId).convertToMarkdown(
        createBody('task'),
        titlesById,
      ),
    ).toBe(markdown);
  });
});
