import { expect, type Locator, type Page } from '@playwright/test';

type Name = string | RegExp;

/** Acts only through the screen. A string matches the whole accessible name. */
export class UserDriver {
  constructor(readonly page: Page) {}

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  get noteText(): Locator {
    return this.page
      .locator('iframe')
      .last()
      .contentFrame()
      .getByRole('textbox', { name: 'Text' });
  }

  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getTextbox(name: Name): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async tapButtons(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.getButton(name).tap();
    }
  }

  async tapRadios(...names: Name[]): Promise<void> {
    for (const name of names) {
      await this.page.getByRole('radio', { name, exact: true }).tap();
    }
  }

  /** Taps a button of the open sheet or dialog, and waits until it is gone. */
  async submitDialog(name: Name): Promise<void> {
    const button = this.dialog.getByRole('button', { name, exact: true });
    await button.tap();
    await expect(button).toBeHidden();
  }

  /** Fails unless the app focuses `input` without a tap. `\n` presses Return. */
  async typeText(input: Locator | string, text: string): Promise<void> {
    const locator = typeof input === 'string' ? this.getTextbox(input) : input;
    await expect(locator).toBeFocused();
    // react-native-web runs `selectTextOnFocus` in a timer, which would select the first characters.
    await this.page.evaluate(
      () => new Promise<void>(resolve => setTimeout(resolve)),
    );
    await this.page.keyboard.type(text);
  }

  /** Starts on Universes, and ends in the new universe. */
  async createUniverse(name: string): Promise<void> {
    await this.tapButtons('Create universe');
    await this.typeText('Name', `${name}\n`);
    await this.tapButtons(new RegExp(`^${name}`));
  }

  /** Starts on Universe Home, and ends in the new object's editor. */
  async createObject(typeName: string, title: string): Promise<void> {
    await this.tapButtons('New object');
    await this.submitDialog(typeName);
    await this.typeText('Title', `${title}\n`);
  }

  /** Fills and closes the options sheet of a new select field or column. */
  async addOptions(...options: string[]): Promise<void> {
    for (const option of options) {
      await this.typeText('New option', `${option}\n`);
      await expect(this.getButton(`Remove ${option}`)).toBeVisible();
      await expect(this.getTextbox('New option')).toBeEmpty();
    }
    await this.submitDialog('Done');
  }
}
