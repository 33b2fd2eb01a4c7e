import { NoteDriver } from '../support/NoteDriver';
import { defineScene } from './defineScene';

const NOTE_TEXT = `They want a mark that feels **made by hand** and still reads when stamped in *wet clay*.

## What we agreed
- Three logo routes by Friday
- Lead colour is terracotta \`#B9603F\`
- Textures from [[Kiln moodboard]]

> “Quiet, warm and a little uneven, like the pots themselves.”

## Next steps
- [x] Test the stamp at 12 mm
- [ ] Ask the printer about **recycled board**`;

const MARKDOWN_TEXT = `# Glaze tests
See [the supplier](https://example.test), [[Old recipe]] and [[Firing log]]. ~~Cone 6~~ <b>as text</b>

![Four glazes](glazes.png)

| Glaze | Cone | Cost |
| --- | :-: | --: |
| **Tenmoku** | 9 | £14 |
| Celadon | | £9 |

1. Wedge the clay until no air is left in it, then weigh it
   - 400 g for a mug
2. Fire

\`\`\`yaml
ramp: 150
hold: 20
\`\`\`

---

![Kiln](https://example.test/kiln.png)`;

const TABLE_TEXT = `## Orders
| Glaze | Supplier | Delivery | Cone | Cost |
| --- | --- | --- | :-: | --: |
| **Tenmoku** | [[Potclays]] | Wednesday | 9 | £14 |
| Celadon | Scarva | Friday | | £9 |

Prices are for one kilogram.`;

defineScene('note', async ({ app, page, captureScreen }) => {
  const note = await NoteDriver.openNote(app, '');
  await captureScreen('empty');

  const objectId = await note.createTask('Kiln moodboard');
  await note.updateBody({
    text: NOTE_TEXT,
    links: [{ target: 'Kiln moodboard', objectId }],
  });
  await note.textbox.press('ControlOrMeta+End');
  await page.keyboard.press('ArrowLeft');
  await page.keyboard.press('ArrowLeft');
  await captureScreen('typing');

  await note.getButton('Find in note').tap();
  await page.getByRole('searchbox').fill('stamp');
  await captureScreen('find');

  await note.getButton('Close find').tap();
  await note.getButton('Insert link').tap();
  await captureScreen('link-picker');
});

defineScene('markdown', async ({ app, captureScreen }) => {
  const note = await NoteDriver.openNote(app, MARKDOWN_TEXT, 'markdown');
  await note.updateBody({
    links: [{ target: 'Old recipe', objectId: 'purged' }],
  });
  await note.bindImage('glazes.png');
  await captureScreen('markdown-write');
  await note.selectView('Source');
  await captureScreen('markdown-source');
  await note.selectView('Read');
  await captureScreen('markdown-read');
});

defineScene('wide table', async ({ app, captureScreen }) => {
  const note = await NoteDriver.openNote(app, TABLE_TEXT);
  await captureScreen('table');
  await note.frame.getByRole('cell', { name: 'Celadon' }).tap();
  await captureScreen('table-editing');
});
