import type { NewObjectInput } from '../../src/services/objects/recordFactory';
import type { AppDriver } from './AppDriver';

/** Stores an object in a new universe, "Studio", and returns its id. */
export function seedObject(
  app: AppDriver,
  input: Omit<NewObjectInput, 'universeId'>,
) {
  return app.evaluate(async ({ services }, objectInput) => {
    const universe = await services.universeService.createUniverse('Studio');
    const object = await services.objectService.createObject({
      ...objectInput,
      universeId: universe.id,
    });
    return object.id;
  }, input);
}

/** Opens one of Studio's recent objects, starting from the Universes screen. */
export async function openRecentObject({ page }: AppDriver, title: string) {
  await page.getByRole('button', { name: /^Studio/ }).tap();
  await page.getByRole('button', { name: title }).tap();
  await page.getByRole('textbox', { name: 'Title' }).waitFor();
}

export async function chooseEditorAction({ page }: AppDriver, name: string) {
  await page.getByRole('button', { name: 'More actions' }).tap();
  await page.getByRole('button', { name, exact: true }).tap();
}

export function createChecklistBody(texts: string[], doneCount = 0) {
  return {
    items: texts.map((text, order) => ({
      id: `item-${order}`,
      text,
      done: order < doneCount,
      order,
    })),
  };
}
