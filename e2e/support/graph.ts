import type { AppDriver } from './AppDriver';
import { tapButtons } from './buttons';
import { openSample } from './containers';

export async function openSampleGraph(app: AppDriver) {
  const { objectIds } = await app.loadSampleData();
  await app.evaluate(
    ({ services }, objectId) =>
      services.objectService.updateObject(objectId, object => ({
        ...object,
        isPinned: true,
      })),
    objectIds['Send logo concepts'],
  );
  await openSample(app, 'Studio', 'Send logo concepts');
  await tapButtons(app.page, 'Graph');
  await getNode(app, 'Logo handoff').waitFor();
}

export function getNode({ page }: AppDriver, title: string) {
  return page.getByTestId('viewport').getByRole('button', { name: title });
}
