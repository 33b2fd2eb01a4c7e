import type { AppDriver } from './AppDriver';

/** Creates a universe that holds `noteCount` notes, and returns its id. */
export function seedUniverse(
  app: AppDriver,
  name: string,
  noteCount: number,
): Promise<string> {
  return app.evaluate(
    async ({ services }, input) => {
      const { id } = await services.universeService.createUniverse(input.name);
      for (let index = 1; index <= input.noteCount; index += 1) {
        await services.objectService.createObject({
          universeId: id,
          typeId: 'note',
          title: `Note ${index}`,
        });
      }
      return id;
    },
    { name, noteCount },
  );
}
