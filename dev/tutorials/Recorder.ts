import type { Locator, Page } from '@playwright/test';
import { getActionablePoint, type Point } from '../../e2e/support/TouchDriver';
import type { Frame } from './frames';

// Each is a multiple of the video's frame interval, 40 ms.
const DURATIONS_MS = {
  caption: 1000,
  beforeTouch: 480,
  touch: 720,
  keystroke: 120,
  dragStep: 80,
  result: 2200,
};

const CHARACTERS_PER_FRAME = 2;
const DRAG_STEP_COUNT = 12;
const IDLE_PERIOD_MS = 400;

/** Captures one frame per state of the app, so the video's timing does not depend on the machine's speed. */
export class Recorder {
  readonly frames: Frame[] = [];
  private caption = '';

  constructor(private readonly page: Page) {}

  /** Shows `caption` during `runActions`, then holds the result. */
  async recordStep(
    caption: string,
    runActions?: () => Promise<void>,
  ): Promise<void> {
    this.caption = caption;
    await this.recordFrame(DURATIONS_MS.caption);
    await runActions?.();
    await this.recordFrame(DURATIONS_MS.result);
  }

  async tapElement(target: Locator): Promise<void> {
    await this.showTouch(target);
    await target.tap();
  }

  tapButton(name: string | RegExp): Promise<void> {
    // A sheet follows the screen in the document, so the last match is the topmost.
    return this.tapElement(
      this.page.getByRole('button', { name, exact: true }).last(),
    );
  }

  async typeText(input: Locator, text: string): Promise<void> {
    await input.focus();
    await this.recordFrame(DURATIONS_MS.beforeTouch);
    for (let index = 0; index < text.length; index += CHARACTERS_PER_FRAME) {
      await this.page.keyboard.type(
        text.slice(index, index + CHARACTERS_PER_FRAME),
      );
      await this.captureFrame(DURATIONS_MS.keystroke);
    }
  }

  async dragItem(item: Locator, destination: Point): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    const liftedItem = this.page.getByTestId('lifted-item');
    const start = await this.showTouch(item);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [start],
    });
    await liftedItem.waitFor();
    for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
      const fraction = (1 - Math.cos((Math.PI * step) / DRAG_STEP_COUNT)) / 2;
      const point = {
        x: start.x + (destination.x - start.x) * fraction,
        y: start.y + (destination.y - start.y) * fraction,
      };
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [point],
      });
      await this.captureFrame(DURATIONS_MS.dragStep, {
        ...point,
        kind: 'hold',
      });
    }
    await this.recordFrame(DURATIONS_MS.touch, {
      ...destination,
      kind: 'hold',
    });
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await liftedItem.waitFor({ state: 'detached' });
  }

  private async showTouch(target: Locator): Promise<Point> {
    await target.scrollIntoViewIfNeeded();
    const frame = await this.recordFrame(DURATIONS_MS.beforeTouch);
    const point = await getActionablePoint(target);
    this.frames.push({
      ...frame,
      durationMs: DURATIONS_MS.touch,
      touch: { ...point, kind: 'press' },
    });
    return point;
  }

  private async recordFrame(
    durationMs: number,
    touch?: Frame['touch'],
  ): Promise<Frame> {
    await this.page.evaluate(waitForIdleDocument, IDLE_PERIOD_MS);
    return this.captureFrame(durationMs, touch);
  }

  private async captureFrame(
    durationMs: number,
    touch?: Frame['touch'],
  ): Promise<Frame> {
    const image = await this.page.screenshot({ type: 'jpeg', quality: 95 });
    const frame = { image, durationMs, caption: this.caption, touch };
    this.frames.push(frame);
    return frame;
  }
}

/** Runs in the page. Resolves once the document has not changed for `periodMs`. */
function waitForIdleDocument(periodMs: number): Promise<void> {
  return new Promise(resolve => {
    let timer = setTimeout(stopObserving, periodMs);
    const observer = new MutationObserver(() => {
      clearTimeout(timer);
      timer = setTimeout(stopObserving, periodMs);
    });
    observer.observe(document, {
      attributes: true,
      childList: true,
      subtree: true,
    });

    function stopObserving(): void {
      observer.disconnect();
      resolve();
    }
  });
}
