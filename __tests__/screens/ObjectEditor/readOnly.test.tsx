import { act, screen } from '@testing-library/react-native';
import { createSyncContext } from '../../support/createSyncContext';
import { renderScreen } from '../../support/renderApp';
import { storeNewerFormat } from '../../support/storeNewerFormat';

test('an open object turns read-only when a newer app writes it', async () => {
  const { account, phone, note } = await createSyncContext();
  await renderScreen(phone, 'ObjectEditor', { objectId: note.id });
  await screen.findByLabelText('Title');

  storeNewerFormat(account, note.id);
  await act(() => phone.syncNow());

  expect(await screen.findByText('Read-only on this device')).toBeVisible();
  expect(await screen.findByText('Draft')).toBeVisible();
  expect(screen.queryByLabelText('Title')).toBeNull();
});
