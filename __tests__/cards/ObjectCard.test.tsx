import { screen } from '@testing-library/react-native';
import { loadSampleData } from '../../dev/sampleData/loadSampleData';
import { ObjectCard } from '../../src/cards/ObjectCard';
import { createEmptyTestContext } from '../support/createTestContext';
import { renderWithProviders } from '../support/renderWithProviders';

test.each([
  ['Send logo concepts', 'Doing'],
  ['Logo handoff', '4 of 7'],
  ['Lake cruise', '2200'],
  ['Before we go', 'Buy rail pass'],
  ['Client work', '5 cards'],
  ['Trip at a glance', 'Book ryokan'],
  ['Practice time', '1 h 20 min'],
  ['Milestones', /First lesson/],
  ['Trip essentials', 'QX7R4M'],
  ['Kyoto', 'Higashiyama Ward'],
  ['Kiln rebrand', 'Logo handoff'],
])('the card of "%s" shows "%s"', async (title, expectedText) => {
  const context = await createEmptyTestContext();
  const { objectIds } = await loadSampleData(context.services);
  const object = await context.objectService.findObject(objectIds[title]);

  await renderWithProviders(context, <ObjectCard object={object!} />);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
