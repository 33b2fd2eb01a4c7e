import { screen } from '@testing-library/react-native';
import { findButton } from '../support/buttons';
import { createTestContext } from '../support/createTestContext';
import { renderApp, renderScreen } from '../support/renderApp';

test('creates and opens a named universe from a template', async () => {
  const context = await createTestContext();
  const { user, getCurrentRoute } = await renderApp(context);
  await user.press(await findButton('From template'));
  await user.press(await findButton('Habit tracker, 8 objects'));
  await user.paste(await screen.findByLabelText('Universe name'), 'Mornings');

  await user.press(await findButton('Use template'));

  expect(
    await screen.findByRole('heading', { name: 'Mornings' }),
  ).toBeOnTheScreen();
  expect(getCurrentRoute()).toMatchObject({ name: 'UniverseHome' });
});

test('previews the computed cells of a table that is not stored', async () => {
  const context = await createTestContext();

  await renderScreen(context, 'TemplatePreview', { templateId: 'home-budget' });

  expect(await screen.findByText('€135')).toBeOnTheScreen();
  expect(await context.universeService.listUniverses()).toHaveLength(1);
});

test('previews the board and column of a drop trigger', async () => {
  const context = await createTestContext();

  await renderScreen(context, 'TemplatePreview', {
    templateId: 'freelance-studio',
  });

  expect(await screen.findByText('Drop on Jobs, Doing')).toBeOnTheScreen();
});

test('opens Upgrade at the free limit', async () => {
  const context = await createTestContext();
  await context.createUniverse('Two');
  await context.createUniverse('Three');
  const { user } = await renderScreen(context, 'TemplatePreview', {
    templateId: 'home-budget',
  });

  await user.press(await findButton('Use template'));

  expect(await screen.findByText('Room for everything')).toBeOnTheScreen();
});
