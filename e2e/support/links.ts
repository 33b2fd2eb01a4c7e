import type { Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

interface LinkFixture {
  /** Type ids by title. The objects are created in the universe "Studio". */
  objects: Record<string, string>;
  /** The source's title, the kind and the target's title. */
  links?: [string, string, string][];
}

/** Creates the objects and links, and opens the last object's editor. Returns the ids by title. */
export async function openLinkedObject(app: AppDriver, fixture: LinkFixture) {
  const idsByTitle = await app.evaluate(
    async ({ services }, { objects, links = [] }) => {
      const universe = await services.universeService.createUniverse('Studio');
      const ids: Record<string, string> = {};
      for (const [title, typeId] of Object.entries(objects)) {
        const object = await services.objectService.createObject({
          universeId: universe.id,
          typeId,
          title,
        });
        ids[title] = object.id;
      }
      for (const [fromTitle, kind, toTitle] of links) {
        await services.linkService.createLink(
          ids[fromTitle],
          ids[toTitle],
          kind,
        );
      }
      return ids;
    },
    fixture,
  );
  await app.page.getByRole('button', { name: /^Studio/ }).tap();
  await app.page
    .getByRole('button', { name: Object.keys(fixture.objects).at(-1) })
    .tap();
  return idsByTitle;
}

/** Fills in and submits the Link Picker of the open editor. */
export async function submitLink(
  page: Page,
  searchText: string,
  title: string,
  kind: string,
) {
  await page.getByRole('button', { name: 'Add link' }).tap();
  const picker = page.getByRole('dialog');
  await picker.getByRole('searchbox').fill(searchText);
  await picker.getByRole('heading', { name: 'All universes' }).waitFor();
  await picker.getByRole('radio', { name: title }).tap();
  await picker.getByRole('radio', { name: kind, exact: true }).tap();
  await picker.getByRole('button', { name: 'Add link' }).tap();
}
