import { act, screen, waitFor } from '@testing-library/react-native';
import { MemoryImagePicker } from '../../dev/node/MemoryImagePicker';
import { MemoryShareSheet } from '../../dev/node/MemoryShareSheet';
import type { NewObjectInput } from '../../src/services/objects/recordFactory';
import { pressEnabledButton } from '../support/buttons';
import { createTestContext } from '../support/createTestContext';
import { renderScreen } from '../support/renderApp';
import { PNG_BYTES } from '../support/sampleImage';

const OVERSIZED_BYTE_COUNT = 20 * 1024 * 1024 + 1;

async function renderImage(input: Partial<NewObjectInput> = {}) {
  const imagePicker = new MemoryImagePicker();
  const shareSheet = new MemoryShareSheet();
  const context = await createTestContext({
    platform: { imagePicker, shareSheet },
  });
  const { id } = await context.createObject('image', 'Vase', input);
  await renderScreen(context, 'ObjectEditor', { objectId: id });
  return { context, imagePicker, shareSheet };
}

test('a denied permission asks for photo access', async () => {
  const { imagePicker } = await renderImage();
  imagePicker.isAccessGranted = false;

  await pressEnabledButton('Choose photo');

  expect(await screen.findByText('Allow photo access')).toBeOnTheScreen();
});

test('a photo over 20 MB is rejected', async () => {
  const { imagePicker } = await renderImage();
  imagePicker.enqueueImage(PNG_BYTES, { size: OVERSIZED_BYTE_COUNT });

  await pressEnabledButton('Choose photo');

  expect(
    await screen.findByText(
      'An image can be up to 20 MB. Choose a smaller one.',
    ),
  ).toBeOnTheScreen();
});

test('an image field shows the size error in its sheet', async () => {
  const { imagePicker } = await renderImage({
    fields: { Sketch: { assetKey: 'sketch' } },
  });
  imagePicker.enqueueImage(PNG_BYTES, { size: OVERSIZED_BYTE_COUNT });
  await pressEnabledButton('1 field');
  await pressEnabledButton(/^Sketch.*Image/);

  await pressEnabledButton('Replace');

  expect(
    await screen.findByText(
      'An image can be up to 20 MB. Choose a smaller one.',
    ),
  ).toBeOnTheScreen();
});

test('undo restores a replaced photo', async () => {
  const { imagePicker } = await renderImage();
  imagePicker.enqueueImage(PNG_BYTES, { width: 40, height: 30 });
  imagePicker.enqueueImage(PNG_BYTES);
  await pressEnabledButton('Choose photo');
  await pressEnabledButton('Replace');
  await screen.findByText('1 × 1 px');

  await pressEnabledButton('Undo');

  expect(await screen.findByText('40 × 30 px')).toBeOnTheScreen();
});

test('shares the file under the title of its object', async () => {
  const { imagePicker, shareSheet } = await renderImage();
  imagePicker.enqueueImage(PNG_BYTES);
  await pressEnabledButton('Choose photo');

  await pressEnabledButton('Share');

  await waitFor(() =>
    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'Vase.png', mimeType: 'image/png' },
    ]),
  );
});

test('an image from another device appears when its file arrives', async () => {
  const { context } = await renderImage({
    body: { assetKey: 'synced', width: 40, height: 30 },
  });
  await screen.findByText('Not downloaded yet');

  await act(() =>
    context.assetService.storeDownloadedAsset('synced', PNG_BYTES),
  );

  expect(await screen.findByText('40 × 30 px')).toBeOnTheScreen();
});
