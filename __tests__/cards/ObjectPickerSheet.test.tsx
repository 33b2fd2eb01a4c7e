import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { ObjectPickerSheet } from '../../src/cards/picker/ObjectPickerSheet';
import {
  createTestContext,
  type TestContext,
} from '../support/createTestContext';
import { renderWithProviders } from '../support/renderWithProviders';

async function createPickerContext() {
  const context = await createTestContext({ entitlement: 'full' });
  const universe = await context.createUniverse('Japan trip');
  await context.createObject('task', 'Order box proofs');
  await context.createObject('note', 'Bento shops', {
    universeId: universe.id,
  });
  return context;
}

async function renderPicker(
  context: TestContext,
  props: Partial<ComponentProps<typeof ObjectPickerSheet>> = {},
) {
  const onPickTitles = jest.fn();

  function Picker() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ObjectPickerSheet
        title="Choose"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        onPick={objects => onPickTitles(objects.map(object => object.title))}
        {...props}
      />
    );
  }

  await renderWithProviders(context, <Picker />);
  return { user: userEvent.setup(), onPickTitles };
}

test('picks a recent object of any universe', async () => {
  const { user, onPickTitles } = await renderPicker(
    await createPickerContext(),
  );

  await user.press(await screen.findByText('Note · Japan trip'));

  expect(onPickTitles).toHaveBeenCalledWith(['Bento shops']);
});

test('offers only objects of the given type', async () => {
  await renderPicker(await createPickerContext(), { typeId: 'task' });

  await screen.findByText('Order box proofs');

  expect(screen.queryByText('Bento shops')).toBeNull();
});

test('finds a match behind a full page of excluded objects', async () => {
  const context = await createPickerContext();
  const [, ...excludedObjects] = await context.createObjects('text', 40);
  const { user } = await renderPicker(context, {
    excludedIds: excludedObjects.map(object => object.id),
  });

  await user.paste(screen.getByRole('searchbox'), 'object');

  expect(await screen.findByText('1 object')).toBeOnTheScreen();
});

test('says when nothing matches', async () => {
  const { user } = await renderPicker(await createPickerContext());

  await user.paste(screen.getByRole('searchbox'), 'zebra');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

test('picks several objects in the order of selection', async () => {
  const { user, onPickTitles } = await renderPicker(
    await createPickerContext(),
    { isMultiple: true },
  );

  await user.press(
    await screen.findByRole('checkbox', { name: 'Order box proofs' }),
  );
  await user.press(screen.getByRole('checkbox', { name: 'Bento shops' }));
  await user.press(screen.getByRole('button', { name: 'Add 2 objects' }));

  expect(onPickTitles).toHaveBeenCalledWith([
    'Order box proofs',
    'Bento shops',
  ]);
});

test('passes the search text to the create action', async () => {
  const onCreate = jest.fn();
  const { user } = await renderPicker(await createPickerContext(), {
    createAction: { label: 'New task', onCreate },
  });

  await user.paste(screen.getByRole('searchbox'), 'Call Mia');
  await user.press(
    screen.getByRole('button', { name: 'New task: “Call Mia”' }),
  );

  await waitFor(() => expect(onCreate).toHaveBeenCalledWith('Call Mia'));
});

test('shows the date of an event', async () => {
  const context = await createPickerContext();
  await context.createObject('event', 'Lecture', {
    fields: { start: '2027-03-12', end: '2027-03-12' },
  });

  await renderPicker(context);

  expect(await screen.findByText('Event · Studio · 12 Mar')).toBeOnTheScreen();
});
