import type { Frame, Page } from '@playwright/test';
import axe from 'axe-core';

const FAILING_IMPACTS = ['serious', 'critical'];

const RUN_OPTIONS: axe.RunOptions = {
  // A web view's frame is sandboxed, so it gets a run of its own.
  iframes: false,
  resultTypes: ['violations'],
  rules: {
    'target-size': { enabled: true },
    // It asks for a tab stop that a desktop browser scrolls with the arrow keys.
    // A phone's scroll view offers scroll actions to assistive technology by itself.
    'scrollable-region-focusable': { enabled: false },
  },
};

// axe skips the contrast of text under a transparent element, or in one with a background image.
// This removes the empty snackbar layer, and the image that draws the hairline above a note.
const MEASURABLE_CONTRAST_STYLE = `
  [data-testid='snackbar-layer']:has(> :empty) { display: none }
  article, .cm-scroller { background-image: none !important }
`;

/** Describes each serious or critical violation in the app and in its web views. */
export async function listViolations(page: Page) {
  const violations = await Promise.all(page.frames().map(scanFrame));
  return violations
    .flat()
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact!))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}

async function scanFrame(frame: Frame): Promise<axe.Result[]> {
  if (!(await frame.evaluate(() => 'axe' in window))) {
    await frame.evaluate(axe.source);
    await frame.addStyleTag({ content: MEASURABLE_CONTRAST_STYLE });
  }
  // As in axe's own scan of frames, the rules for a whole page apply to the top one.
  const selector = frame.parentFrame() ? 'body' : 'html';
  return frame.evaluate(
    async ([context, options]) =>
      (await window.axe.run(context, options)).violations,
    [selector, RUN_OPTIONS] as const,
  );
}
