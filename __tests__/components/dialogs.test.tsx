import { screen, userEvent } from '@testing-library/react-native';
import { ConfirmDialog, PromptDialog } from '../../src/components';
import { RecordNotFoundError } from '../../src/models/errors';
import {
  finishAnimations,
  pressButton,
  renderComponent,
} from './renderComponent';

const rejectAsDeleted = () =>
  Promise.reject(new RecordNotFoundError('universe', 'id'));

describe('PromptDialog', () => {
  function createPrompt(props = {}) {
    return (
      <PromptDialog
        isVisible
        title="Rename universe"
        label="Name"
        confirmLabel="Save"
        onSubmit={jest.fn()}
        onClose={jest.fn()}
        {...props}
      />
    );
  }

  test('submits the trimmed text', async () => {
    const onSubmit = jest.fn();
    renderComponent(createPrompt({ onSubmit }));

    await userEvent.type(screen.getByLabelText('Name'), ' Studio ');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledWith('Studio');
  });

  test('shows a validation error instead of submitting', async () => {
    const onSubmit = jest.fn();
    renderComponent(
      createPrompt({ onSubmit, validate: () => 'Enter a name.' }),
    );

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('clears the error when the text changes', async () => {
    renderComponent(createPrompt({ validate: () => 'Enter a name.' }));
    await pressButton('Save');

    await userEvent.type(screen.getByLabelText('Name'), 'S');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('ignores the return key while canSubmit is false', async () => {
    const onSubmit = jest.fn();
    renderComponent(createPrompt({ onSubmit, canSubmit: () => false }));

    await userEvent.type(screen.getByLabelText('Name'), 'Stud', {
      submitEditing: true,
    });

    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('keeps the text and shows the reason when the submission fails', async () => {
    renderComponent(createPrompt({ onSubmit: rejectAsDeleted }));

    await userEvent.type(screen.getByLabelText('Name'), 'Studio');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This item has been deleted.',
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
  });

  test('ignores a second press while the submission is pending', async () => {
    const onSubmit = jest.fn(() => new Promise(() => {}));
    renderComponent(createPrompt({ onSubmit }));

    await pressButton('Save');
    await pressButton('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('ignores a press during the exit animation', async () => {
    const onSubmit = jest.fn();
    renderComponent(createPrompt({ onSubmit }));
    screen.rerender(createPrompt({ onSubmit, isVisible: false }));

    await pressButton('Save');

    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('starts from initialValue each time it opens', async () => {
    renderComponent(createPrompt({ initialValue: 'Studio' }));
    screen.rerender(createPrompt({ isVisible: false }));
    await finishAnimations();

    screen.rerender(createPrompt({ initialValue: 'Japan' }));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Japan');
  });
});

describe('ConfirmDialog', () => {
  function renderConfirmation(onConfirm: () => unknown) {
    const onClose = jest.fn();
    renderComponent(
      <ConfirmDialog
        isVisible
        title="Empty Trash?"
        confirmLabel="Empty"
        onConfirm={onConfirm}
        onClose={onClose}
      />,
    );
    return { onClose };
  }

  test('closes after the action succeeds', async () => {
    const { onClose } = renderConfirmation(() => Promise.resolve());

    await pressButton('Empty');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('stays open with the reason when the action fails', async () => {
    const { onClose } = renderConfirmation(rejectAsDeleted);

    await pressButton('Empty');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'This item has been deleted.',
    );
    expect(onClose).not.toHaveBeenCalled();
  });

  test('closes without the action on Cancel', async () => {
    const onConfirm = jest.fn();
    const { onClose } = renderConfirmation(onConfirm);

    await pressButton('Cancel');

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
