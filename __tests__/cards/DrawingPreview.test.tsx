import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { ObjectCard } from '../../src/cards/ObjectCard';
import { createTestContext } from '../support/createTestContext';
import { createTestStroke } from '../support/createTestStroke';
import { renderWithProviders } from '../support/renderWithProviders';

test('consecutive strokes of one brush share a path', async () => {
  const context = await createTestContext();
  const strokes = [
    createTestStroke('a', 0),
    createTestStroke('b', 10),
    createTestStroke('c', 20, { color: 'pink' }),
  ];
  const drawing = await context.createObject('drawing', 'Sketch', {
    body: { strokes },
  });

  await renderWithProviders(context, <ObjectCard object={drawing} />);

  expect(
    screen.UNSAFE_getAllByType(Path).map(({ props }) => props.stroke),
  ).toEqual(['#111827', '#db2777']);
});
