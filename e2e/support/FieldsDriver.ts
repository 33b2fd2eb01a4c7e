import { expect, type Locator } from '@playwright/test';
import type { FieldKind } from '../../src/models/fields';
import type { AppDriver } from './AppDriver';

const LIST_LABEL_BY_TITLE: Record<string, string> = {
  'Send logo concepts': '1 task',
  'Sci-fi': '2 records',
  Solaris: '2 records',
  'Kiln Ceramics': 'Client: 2',
  'Fernway Books': 'Client: 2',
};

/** Seeds and navigates the data that the field and type editor tests share. */
export class FieldsDriver {
  private constructor(private readonly app: AppDriver) {}

  /** Creates "Studio" with a task, two records and two objects of the type "Client". */
  static async seedUniverse(app: AppDriver): Promise<FieldsDriver> {
    await app.evaluate(async ({ services, platform }) => {
      const { customTypeService, objectService, universeService } = services;
      const { id: universeId } = await universeService.createUniverse('Studio');
      const clientTypeId = platform.idGenerator.createId();
      await customTypeService.saveType({
        id: clientTypeId,
        universeId,
        name: 'Client',
        icon: 'briefcase-outline',
        color: 'slate',
      });

      async function addField(label: string, kind: FieldKind) {
        const field = await customTypeService.addField(
          clientTypeId,
          label,
          kind,
        );
        return field.key;
      }

      async function addObject(typeId: string, title: string, fields = {}) {
        const object = await objectService.createObject({
          universeId,
          typeId,
          title,
          fields,
        });
        return { objectId: object.id };
      }

      const contactKey = await addField('Contact', 'text');
      const stageKey = await addField('Stage', 'select');
      const rateKey = await addField('Hourly rate', 'number');
      const sinceKey = await addField('Client since', 'date');
      const retainerKey = await addField('On retainer', 'bool');
      const briefKey = await addField('Brief', 'link');
      for (const option of ['Lead', 'Active', 'Past']) {
        await customTypeService.changeField(clientTypeId, stageKey, {
          action: 'addOption',
          option,
        });
      }

      const taskLink = await addObject('task', 'Send logo concepts');
      const genreLink = await addObject('record', 'Sci-fi');
      const deletedLink = await addObject('text', 'Old brief');
      await services.trashService.deleteObjects([deletedLink.objectId]);
      await addObject('record', 'Solaris', {
        year: 1972,
        genre: [genreLink],
        tags: ['slow', 'ocean', 'memory', 'space station'],
        'Why it is worth another evening':
          'Nearly three hours long, and every scene on the station earns its time.',
      });
      await addObject(clientTypeId, 'Kiln Ceramics', {
        [contactKey]: 'Hélène Marchand',
        [stageKey]: 'Active',
        [rateKey]: 80,
        [sinceKey]: '2025-11-03',
        [retainerKey]: true,
        [briefKey]: taskLink,
      });
      await addObject(clientTypeId, 'Fernway Books', {
        [stageKey]: 'Paused',
        [rateKey]: 'tbc',
        [sinceKey]: 'last spring',
        [briefKey]: deletedLink,
      });
    });
    return new FieldsDriver(app);
  }

  getButton(name: string | RegExp): Locator {
    return this.app.page.getByRole('button', { name, exact: true }).last();
  }

  getInput(name: string): Locator {
    return this.app.page.getByRole('textbox', { name, exact: true });
  }

  getRadio(name: string): Locator {
    return this.app.page.getByRole('radio', { name, exact: true });
  }

  async openUniverse(): Promise<void> {
    await this.getButton(/^Studio/).tap();
  }

  /** Starts from the Universes screen. */
  async openObject(title: string): Promise<void> {
    await this.openUniverse();
    await this.getButton(LIST_LABEL_BY_TITLE[title]).tap();
    await this.getButton('New type').waitFor({ state: 'hidden' });
    await this.getButton(new RegExp(`^${title}`)).tap();
  }

  async openTypeEditor(): Promise<void> {
    await this.openObject('Kiln Ceramics');
    await this.getButton('Edit type').tap();
  }

  async addField(name: string, kindName: string): Promise<void> {
    await this.getButton('Add field').tap();
    await this.getInput('Field name').fill(name);
    await this.getRadio(kindName).tap();
    await this.getButton('Add').tap();
  }

  async waitForModalsToClose(): Promise<void> {
    await expect(this.app.page.getByRole('dialog')).toHaveCount(0);
  }

  /** Reloads after the queued writes have committed. */
  async restartApp(): Promise<void> {
    await this.app.evaluate(async ({ services }) => {
      await services.editingService.flushPendingWrites();
      await services.customTypeService.listAllTypes();
    });
    await this.app.reload();
  }
}
