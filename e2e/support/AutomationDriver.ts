import type { Locator, Page } from '@playwright/test';
import type { AppDriver } from './AppDriver';

/** Builds and runs automations through the screens. Arguments are the labels that a user sees. */
export class AutomationDriver {
  private readonly page: Page;
  /** The topmost open sheet. */
  readonly sheet: Locator;

  constructor(private readonly app: AppDriver) {
    this.page = app.page;
    this.sheet = app.page.locator('[aria-modal="true"]').last();
  }

  /** Opens the editor. `universeName` is needed when there are several universes. */
  async createAutomation(name: string, universeName?: string) {
    await this.app.openTab('Automations');
    await this.tapButton('New automation');
    if (universeName) {
      await this.page.getByRole('radio', { name: universeName }).tap();
    }
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
  }

  async openAutomation(name: string) {
    await this.app.openTab('Automations');
    await this.page.getByText(name, { exact: true }).tap();
    await this.page.getByRole('textbox', { name: 'Name' }).waitFor();
  }

  /** Appends a step and leaves its form open, if it has one to fill in. */
  async startStep(stepName: string) {
    await this.tapButton('Add step');
    const search = this.page.getByRole('searchbox', { name: 'Search steps' });
    await search.fill(stepName);
    await this.sheet.getByText(stepName, { exact: true }).tap();
    await search.waitFor({ state: 'detached' });
  }

  /** `options` maps a parameter to the chip to choose. Omit it for a step whose form does not open. */
  async addStep(stepName: string, options?: Record<string, string>) {
    await this.startStep(stepName);
    if (options) {
      for (const [label, option] of Object.entries(options)) {
        await this.chooseOption(label, option);
      }
      await this.closeSheet();
    }
  }

  async chooseOption(label: string, option: string) {
    await this.getParameter(label)
      .getByRole('radio', { name: option, exact: true })
      .tap();
  }

  async fillText(label: string, text: string) {
    const input = this.getParameter(label).getByRole('textbox');
    await input.clear();
    await input.fill(text);
  }

  /** Inserts an earlier value, such as "Duration from step 2", at the cursor. */
  async insertReference(label: string, reference: string) {
    await this.getParameter(label)
      .getByRole('button', { name: `Insert ${reference}` })
      .tap();
  }

  /** Closes a step's form or the Result sheet with one of its buttons. */
  async closeSheet(buttonName = 'Done') {
    await this.sheet
      .getByRole('button', { name: buttonName, exact: true })
      .tap();
    await this.sheet.waitFor({ state: 'detached' });
  }

  async tapButton(name: string) {
    await this.page.getByRole('button', { name, exact: true }).tap();
  }

  getParameter(label: string): Locator {
    return this.page.getByRole('group', { name: label, exact: true });
  }

  /** The text output on the Result sheet. */
  getOutput(): Locator {
    return this.page.getByTestId('run-output');
  }
}
