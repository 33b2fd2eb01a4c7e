import { createSafeFileName } from '../../src/models/fileNames';

test.each([
  ['Project flow', 'Project flow.png'],
  ['京都 café', '京都 café.png'],
  ['../notes/Q1: plan?', 'notes Q1 plan.png'],
  ['two\nlines. ', 'two lines.png'],
  ['CON', 'CON_.png'],
  ['...', 'Asterism.png'],
  ['🙂'.repeat(200), `${'🙂'.repeat(54)}.png`],
])('the title %j gives the file name %j', (title, expectedName) => {
  expect(createSafeFileName(title, 'png')).toBe(expectedName);
});
