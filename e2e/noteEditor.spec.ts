import { expect, test } from './support/fixtures';
import { NoteDriver } from './support/NoteDriver';
import { openRecentObject } from './support/objectEditor';

test('text formatted by touch just before going back survives a reload', async ({
  app,
  page,
}) => {
  const note = await NoteDriver.openNote(app, '');
  await note.focusEnd();
  await note.tapTool('Task');
  await page.keyboard.type('rice\n');
  await note.frame.getByRole('checkbox', { name: 'rice' }).tap();
  await note.tapTool('Bold');
  await page.keyboard.type('buy lentils');

  await note.getButton('Back').tap();
  await expect(page.locator('iframe')).toBeHidden();
  await app.reload();

  expect(await note.readStoredText()).toBe('- [x] rice\n- [ ] **buy lentils**');
  await openRecentObject(app, 'Draft');
  await expect(
    note.frame.getByRole('checkbox', { name: 'rice' }),
  ).toBeChecked();
});

test("marks show only on the cursor's line", async ({ app }) => {
  const note = await NoteDriver.openNote(
    app,
    '## A\n> **b** *c* ~~d~~ `e` [f](tel:1)\n\n**last**',
  );

  await note.focusEnd();

  await expect(note.frame.locator('.cm-line')).toHaveText([
    'A',
    'b c d e f',
    '',
    '**last**',
  ]);
});

test('a link inserted with [[ follows a rename and opens its target', async ({
  app,
  page,
}) => {
  const note = await NoteDriver.openNote(app, 'See ');
  const taskId = await note.createTask('Plan #2');
  await note.focusEnd();

  await page.keyboard.type('[[');
  await page.getByRole('button', { name: /Plan #2/ }).tap();
  await expect(note.textbox).toBeFocused();
  await page.keyboard.type(' now');
  await note.expectStoredText('See [[Plan 2]] now');
  await app.evaluate(
    ({ services }, id) =>
      services.objectService.updateObject(id, task => ({
        ...task,
        title: 'Roadmap',
      })),
    taskId,
  );
  await note.frame.getByRole('link', { name: 'Roadmap' }).tap();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Roadmap',
  );
});

test('an outside change keeps the cursor, the typed text and the line breaks', async ({
  app,
  page,
}) => {
  const note = await NoteDriver.openNote(app, 'one\r\ntwo\r\nsix');
  await note.focusEnd();
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('End');

  await page.keyboard.type(' thr');
  await app.evaluate(
    ({ services }, id) =>
      services.objectService.updateObject<{ text: string }>(id, object => ({
        ...object,
        body: { ...object.body, text: `zero\r\n${object.body.text}\r\nend` },
      })),
    note.objectId,
  );
  await page.keyboard.type('ee');

  await note.expectStoredText('zero\r\none\r\ntwo three\r\nsix\r\nend');
});

test('Undo reverts the last command and keeps the typing before it', async ({
  app,
  page,
}) => {
  const note = await NoteDriver.openNote(app, '');
  await note.focusEnd();
  await page.keyboard.type('Plan');
  await note.tapTool('Heading');
  await expect(note.textbox).toHaveText('## Plan');

  await note.getButton('Undo').tap();

  await expect(note.textbox).toHaveText('Plan');
});

for (const view of ['Write', 'Read']) {
  test(`Find counts and steps through matches in the ${view} view`, async ({
    app,
    page,
  }) => {
    const note = await NoteDriver.openNote(
      app,
      'cafe, **Café**\n\nCAFE',
      'markdown',
    );
    await note.selectView(view);
    await note.getButton('Find in note').tap();
    await page.getByRole('searchbox').fill('cafe');
    await expect(page.getByText('1 of 3', { exact: true })).toBeVisible();

    await note.getButton('Previous match').tap();

    await expect(page.getByText('3 of 3')).toBeVisible();
    await expect(note.frame.locator('mark[aria-current]')).toHaveText('CAFE');
  });
}

test('the source view shows every mark', async ({ app }) => {
  const note = await NoteDriver.openNote(app, '- [ ] **a** [[b]]', 'markdown');

  await note.selectView('Source');

  await expect(note.textbox).toHaveText('- [ ] **a** [[b]]');
});

test('the reading view shows tables and stored images', async ({ app }) => {
  const note = await NoteDriver.openNote(
    app,
    '|a|b|\n|-|-|\n||2|\n\n![Glazes](g.png)',
    'markdown',
  );
  await note.bindImage('g.png');

  await note.selectView('Read');

  await expect(note.frame.locator('td')).toHaveText(['', '2']);
  await expect(
    note.frame.getByRole('img', { name: 'Glazes' }),
  ).toHaveJSProperty('naturalWidth', 720);
});

test('a task ticked in the reading view is stored', async ({ app }) => {
  const note = await NoteDriver.openNote(
    app,
    '- [ ] rice\r\n- [ ] tea',
    'markdown',
  );
  await note.selectView('Read');

  await note.frame
    .getByRole('article')
    .getByRole('checkbox', { name: 'tea' })
    .tap();

  await note.expectStoredText('- [ ] rice\r\n- [x] tea');
});

test('HTML and script links are text, and web images are not loaded', async ({
  app,
  baseURL,
}) => {
  const markup =
    '<script>console.error(1)</script> <img src=x onerror=console.error(2)> [a](javascript:void(0))';
  const note = await NoteDriver.openNote(
    app,
    `${markup}\n\n![Remote](${baseURL}/remote.png)`,
    'markdown',
  );

  await note.selectView('Read');

  const article = note.frame.getByRole('article');
  await expect(article.getByRole('paragraph')).toHaveText([markup, 'Remote']);
  await expect(article.locator('img, script')).toHaveCount(0);
});

test('the reading view shows the text of a very deeply nested quote', async ({
  app,
}) => {
  const note = await NoteDriver.openNote(
    app,
    `${'>'.repeat(3000)} end`,
    'markdown',
  );

  await note.selectView('Read');

  await expect(note.frame.getByRole('article')).toContainText('> end');
});

test('a checkbox has a touch target of 44 points', async ({ app }) => {
  const note = await NoteDriver.openNote(app, '- [ ] rice');

  const size = await note.frame.getByRole('checkbox').evaluate(checkbox => {
    const { width, height } = getComputedStyle(checkbox, '::after');
    return { width, height };
  });

  expect(size).toEqual({ width: '44px', height: '44px' });
});

test('punctuation stays on the line of the link before it', async ({ app }) => {
  // Each paragraph is a few points longer, so that one of the links ends at the margin.
  const paragraphs = Array.from(
    { length: 16 },
    (_, index) =>
      `Take the textures fr${'i'.repeat(index)}om the [[Kiln moodboard]].`,
  );
  const note = await NoteDriver.openNote(app, paragraphs.join('\n'));
  await note.frame.getByRole('link').nth(15).waitFor();

  const overhangs = await note.frame
    .getByRole('link')
    .evaluateAll(links =>
      links.map(
        link =>
          link.closest('.cm-line')!.getBoundingClientRect().bottom -
          link.getBoundingClientRect().bottom,
      ),
    );

  expect(Math.max(...overhangs)).toBeLessThan(12);
});

test.describe('a table', () => {
  const TEXT = 'Glazes\n\n|Name|Cone|\n|-|-|\n| Ash  |9|';

  test('takes typing in the cell that was tapped', async ({ app, page }) => {
    const note = await NoteDriver.openNote(app, TEXT);

    await note.frame.getByRole('cell', { name: 'Ash' }).tap();
    await page.keyboard.type(' white');

    await note.expectStoredText(
      'Glazes\n\n|Name|Cone|\n|-|-|\n| Ash white  |9|',
    );
  });

  test('is drawn again when the cursor leaves it', async ({ app }) => {
    const note = await NoteDriver.openNote(app, TEXT);
    await note.frame.getByRole('cell', { name: 'Ash' }).tap();
    await note.frame.getByRole('table').waitFor({ state: 'detached' });

    await note.frame.getByText('Glazes').tap();

    await expect(note.frame.getByRole('table')).toBeVisible();
  });
});
