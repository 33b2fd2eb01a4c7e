import { createTextParameter } from '../../../src/models/automations/parameters';
import {
  chooseObjects,
  createAutomationContext,
  PREVIOUS,
} from '../../support/createAutomationContext';

async function createJournalContext() {
  const context = await createAutomationContext();

  /** Runs after a query for all tasks, and returns the journal's body. */
  async function appendText(text, body = { text: '', links: [], images: [] }) {
    const journal = await context.createObject('note', 'Journal', { body });
    await context.runSteps(
      ['runQuery', { query: 'SELECT task ORDER BY rank' }],
      ['appendToMarkdown', { text, document: chooseObjects(journal) }],
    );
    return (await context.readObject(journal)).body;
  }

  function createTask(title: string, rank = 1) {
    return context.createObject('task', title, { fields: { rank } });
  }

  return { appendText, createTask };
}

test.each([
  ['[[Café]]', 'Café'],
  ['[[cafe]]', 'cafe'],
  ['[[Café|lunch]]', 'Café'],
  ['[[Café#Menu]]', 'Café'],
])('%s links to the oldest object with that title', async (text, target) => {
  const { appendText, createTask } = await createJournalContext();
  const task = await createTask('Café');
  await createTask('Café');

  const body = await appendText(text);

  expect(body.links).toEqual([{ target, objectId: task.id }]);
});

test.each(['[[Bakery]]', '`[[Café]]`', '[menu](Café)'])(
  '%s links to no object',
  async text => {
    const { appendText, createTask } = await createJournalContext();
    await createTask('Café');

    expect(await appendText(text)).toMatchObject({ text, links: [] });
  },
);

test('a name that the document already links keeps its object', async () => {
  const { appendText, createTask } = await createJournalContext();
  await createTask('Plan');
  const renamedTask = await createTask('Old plan');
  const links = [{ target: 'Plan', objectId: renamedTask.id }];

  const body = await appendText('[[Plan]]', {
    text: '[[Plan]]',
    links,
    images: [],
  });

  expect(body).toMatchObject({ text: '[[Plan]]\n\n[[Plan]]', links });
});

test('each object inserted between brackets gets its own link', async () => {
  const { appendText, createTask } = await createJournalContext();
  const firstTask = await createTask('Bug #7', 1);
  const secondTask = await createTask('Bug #7', 2);

  const body = await appendText(createTextParameter('Fix [[', PREVIOUS, ']]'));

  expect(body).toMatchObject({
    text: 'Fix [[Bug 7]], [[Bug 7 (2)]]',
    links: [
      { target: 'Bug 7', objectId: firstTask.id },
      { target: 'Bug 7 (2)', objectId: secondTask.id },
    ],
  });
});
