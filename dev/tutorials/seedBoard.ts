import type { AppDriver } from '../../e2e/support/AppDriver';

/** Each task maps its title to the days from today until it is due. */
const COLUMNS = [
  {
    name: 'To do',
    status: 'open',
    tasks: {
      'Order box proofs': 3,
      'Kiln colour palette': 7,
      'Spring book covers': 14,
    },
  },
  { name: 'Doing', status: 'doing', tasks: { 'Send logo concepts': 1 } },
  { name: 'Done', status: 'done', tasks: { 'Collect logo references': -2 } },
];

/** Stores the board "Client work" and its tasks in a new universe, "Studio". */
export function seedBoard(app: AppDriver): Promise<void> {
  return app.evaluate(async ({ platform, services }, inputs) => {
    const { objectService, universeService } = services;
    const { id: universeId } = await universeService.createUniverse('Studio');
    const columns = [];
    for (const { name, status, tasks } of inputs) {
      const cardIds = [];
      for (const [title, dayOffset] of Object.entries(tasks)) {
        const date = new Date();
        date.setDate(date.getDate() + dayOffset);
        const fields = { status, due: date.toISOString().slice(0, 10) };
        const task = await objectService.createObject({
          universeId,
          typeId: 'task',
          title,
          fields,
        });
        cardIds.push(task.id);
      }
      columns.push({
        id: platform.idGenerator.createId(),
        name,
        status,
        cardIds,
      });
    }
    await objectService.createObject({
      universeId,
      typeId: 'board',
      title: 'Client work',
      body: { columns },
    });
  }, COLUMNS);
}
