import { screen } from '@testing-library/react-native';
import { Button, useSnackbar } from '../../src/components';
import {
  advanceTime,
  finishAnimations,
  pressButton,
  renderComponent,
} from './renderComponent';

function Actions({ onUndo = () => {} }) {
  const { showSnackbar } = useSnackbar();
  return (
    <>
      <Button
        label="Copy"
        onPress={() => showSnackbar({ message: 'Copied' })}
      />
      <Button
        label="Delete"
        onPress={() => showSnackbar({ message: 'Deleted', onUndo })}
      />
      <Button
        label="Move"
        onPress={() =>
          showSnackbar({
            message: 'Moved',
            onUndo: () => showSnackbar({ message: 'Moved back' }),
          })
        }
      />
    </>
  );
}

test('runs onUndo from the Undo button', async () => {
  const onUndo = jest.fn();
  renderComponent(<Actions onUndo={onUndo} />);
  await pressButton('Delete');

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('hides a message after its timeout', async () => {
  renderComponent(<Actions />);
  await pressButton('Copy');
  const message = screen.getByText('Copied');

  await advanceTime(5000);

  expect(message).not.toBeOnTheScreen();
});

test('restarts the timeout for a repeated message', async () => {
  renderComponent(<Actions />);
  await pressButton('Copy');
  await advanceTime(3000);

  await pressButton('Copy');
  await advanceTime(3000);

  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('keeps a message that the previous snackbar’s action showed', async () => {
  renderComponent(<Actions />);
  await pressButton('Move');

  await pressButton('Undo');
  await finishAnimations();

  expect(screen.getByText('Moved back')).toBeOnTheScreen();
});
