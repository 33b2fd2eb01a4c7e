/** @jest-environment <rootDir>/__tests__/support/SkiaEnvironment.js */
import { screen } from '@testing-library/react-native';
import type { Stroke } from '../../src/models/objectTypes/drawing';
import { chooseOption, pressButtons } from '../support/buttons';
import { openContainer } from '../support/containers';
import { createTestContext } from '../support/createTestContext';
import { createTestStroke } from '../support/createTestStroke';
import { dragOnViewport, tapViewport } from '../support/viewportTouches';

const POINT = { x: 50, y: 50 };
const LINES = [
  createTestStroke('a', 0),
  createTestStroke('b', 50),
  createTestStroke('c', 200),
];

async function openDrawing(strokes: Stroke[] = []) {
  return openContainer(await createTestContext(), 'drawing', { strokes });
}

test('a stroke has the chosen colour and width', async () => {
  const { expectBody } = await openDrawing();
  await chooseOption('Pink');
  await chooseOption('Bold');

  await dragOnViewport(POINT, { x: 90, y: 70 });

  await expectBody({ strokes: [{ tool: 'pen', color: 'pink', width: 6 }] });
});

test('the pen and the highlighter keep separate options', async () => {
  const { expectBody } = await openDrawing();
  await chooseOption('Blue');

  await pressButtons('Highlighter');
  await tapViewport(POINT);
  await pressButtons('Pen');
  await tapViewport(POINT);

  await expectBody({
    strokes: [
      { tool: 'highlighter', color: 'amber', width: 18 },
      { tool: 'pen', color: 'blue', width: 3 },
    ],
  });
});

test('one drag of the eraser is one undo step', async () => {
  const { expectBody } = await openDrawing(LINES);
  await pressButtons('Eraser');
  await dragOnViewport({ x: 50, y: -40 }, { x: 50, y: 20 }, { x: 50, y: 90 });
  await expectBody({ strokes: [{ id: 'c' }] });

  await pressButtons('Undo');

  await expectBody({ strokes: LINES });
});

test('Redo restores an undone stroke', async () => {
  const { expectBody } = await openDrawing();
  await tapViewport(POINT);
  await pressButtons('Undo');
  await screen.findByText('Nothing drawn yet');

  await pressButtons('Redo');

  await expectBody({ strokes: [{ tool: 'pen' }] });
});

test('a stroke on a full drawing shows the limit', async () => {
  await openDrawing([{ ...LINES[0], id: 'a'.repeat(979_900) }]);

  await tapViewport(POINT);

  expect(await screen.findByText(/reached its 1 MB limit/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Drawing with 1 stroke')).toBeOnTheScreen();
});
