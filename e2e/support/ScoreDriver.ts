import type { Page } from '@playwright/test';
import type { Clef } from '../../src/models/score/notes';

export class ScoreDriver {
  constructor(private readonly page: Page) {}

  getElements(selector: string) {
    return this.page.frameLocator('iframe').locator(selector);
  }

  getPitchLabel() {
    return this.getElements('.selection-label');
  }

  async waitForStaves() {
    await this.getElements('.vf-stave').first().waitFor();
  }

  /** Taps the first bar, `lineOffset` staff spaces below its drawn top line. `x` defaults to the bar's end. */
  async tapStaff(clef: Clef, lineOffset: number, x?: number) {
    const stave = this.getElements('.vf-stave').nth(clef === 'treble' ? 0 : 1);
    const lines = await stave.evaluate(element =>
      [...element.querySelectorAll(':scope > path')].map(line => {
        const { right, top, height } = line.getBoundingClientRect();
        return { right, y: top + height / 2 };
      }),
    );
    const y = lines[0].y + (lines[1].y - lines[0].y) * lineOffset;
    await this.page
      .locator('iframe')
      .tap({ position: { x: x ?? lines[0].right - 8, y } });
  }
}
