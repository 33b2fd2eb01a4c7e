import { setTimeout as sleep } from 'node:timers/promises';
import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A point in the viewport, or the centre of an element. */
export type TouchTarget = Point | Locator;

/** Longer than the 500 ms default of React Native and Gesture Handler. */
const LONG_PRESS_DURATION_MS = 700;
const MOVE_STEP_COUNT = 15;
const FRAME_DURATION_MS = 16;
/** A finger that lifts in motion starts a fling, and Chromium discards the tap that stops one. */
const FLING_PREVENTION_DELAY_MS = 150;
const PINCH_START_RADIUS = 50;

/** Sends trusted touch input through the DevTools protocol; Playwright itself only taps. */
export class TouchDriver {
  private touchPoints: Point[] = [];

  private constructor(
    private readonly page: Page,
    private readonly session: CDPSession,
  ) {}

  static async attachToPage(page: Page): Promise<TouchDriver> {
    return new TouchDriver(page, await page.context().newCDPSession(page));
  }

  async tap(target: TouchTarget): Promise<void> {
    await this.press(target);
    await this.release();
  }

  async longPress(target: TouchTarget): Promise<void> {
    await this.pressAndHold(target);
    await this.release();
  }

  /** Moves one finger without a pause, as in scrolling or drawing. */
  async swipe(source: TouchTarget, destination: TouchTarget): Promise<void> {
    await this.press(source);
    await this.moveTo(destination);
    await this.release();
  }

  /** Long-presses `source`, then moves it to `destination`. */
  async drag(source: TouchTarget, destination: TouchTarget): Promise<void> {
    await this.pressAndHold(source);
    await this.moveTo(destination);
    await this.release();
  }

  /** Multiplies the distance between two fingers by `scale`, and moves both by `translation`. */
  async pinch(
    target: TouchTarget,
    scale: number,
    translation: Point = { x: 0, y: 0 },
  ): Promise<void> {
    const start = await getActionablePoint(target);
    const end = { x: start.x + translation.x, y: start.y + translation.y };
    await this.dispatchTouches(
      'touchStart',
      createFingerPair(start, PINCH_START_RADIUS),
    );
    await this.moveTouches(createFingerPair(end, PINCH_START_RADIUS * scale));
    await this.release();
  }

  async press(target: TouchTarget): Promise<void> {
    await this.dispatchTouches('touchStart', [
      await getActionablePoint(target),
    ]);
  }

  async pressAndHold(target: TouchTarget): Promise<void> {
    await this.press(target);
    // A timer in the page fires after the app's own long-press timer, even under load.
    await this.page.evaluate(
      duration => new Promise<void>(resolve => setTimeout(resolve, duration)),
      LONG_PRESS_DURATION_MS,
    );
  }

  async moveTo(target: TouchTarget): Promise<void> {
    await this.moveTouches([await getPoint(target)]);
  }

  async release(): Promise<void> {
    await this.dispatchTouches('touchEnd', []);
  }

  private async moveTouches(endPoints: Point[]): Promise<void> {
    const startPoints = this.touchPoints;
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = startPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * fraction,
        y: y + (endPoints[index].y - y) * fraction,
      }));
      await this.dispatchTouches('touchMove', points);
      await sleep(FRAME_DURATION_MS);
    }
    await sleep(FLING_PREVENTION_DELAY_MS);
  }

  private async dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd',
    points: Point[],
  ): Promise<void> {
    this.touchPoints = points;
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map(({ x, y }, id) => ({ x, y, id })),
    });
  }
}

function createFingerPair({ x, y }: Point, radius: number): Point[] {
  return [
    { x: x - radius, y },
    { x: x + radius, y },
  ];
}

/** For an element, first waits until it has stopped moving and is in view. */
export async function getActionablePoint(target: TouchTarget): Promise<Point> {
  if (!('x' in target)) {
    await target.scrollIntoViewIfNeeded();
  }
  return getPoint(target);
}

async function getPoint(target: TouchTarget): Promise<Point> {
  if ('x' in target) {
    return target;
  }
  const box = await target.boundingBox();
  if (!box) {
    throw new Error(`Touch target is not visible: target=${target}`);
  }
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}
