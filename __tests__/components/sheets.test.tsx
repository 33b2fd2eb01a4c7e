import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import {
  ActionSheet,
  AppText,
  BottomSheet,
  OptionSheet,
} from '../../src/components';
import {
  finishAnimations,
  pressButton,
  renderComponent,
} from './renderComponent';

describe('BottomSheet', () => {
  function createSheet(props = {}) {
    return (
      <BottomSheet isVisible title="History" onClose={jest.fn()} {...props}>
        <AppText>Yesterday</AppText>
      </BottomSheet>
    );
  }

  test('requests closing from its Close button', async () => {
    const onClose = jest.fn();
    renderComponent(createSheet({ onClose }));

    await pressButton('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('requests closing on the Android back button', () => {
    const onClose = jest.fn();
    renderComponent(createSheet({ onClose }));

    fireEvent(screen.getByText('Yesterday'), 'requestClose');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps its last content during the exit animation', async () => {
    renderComponent(createSheet());
    await finishAnimations();

    screen.rerender(createSheet({ isVisible: false, title: '' }));

    expect(screen.getByText('History')).toBeOnTheScreen();
  });
});

describe('ActionSheet', () => {
  function Menu({ onRename }: { onRename: () => void }) {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionSheet
        isVisible={isVisible}
        title="Studio"
        actions={[
          { icon: 'pencil-outline', label: 'Rename', onPress: onRename },
        ]}
        onClose={() => setIsVisible(false)}
      />
    );
  }

  test('runs the chosen action only after the sheet has hidden', async () => {
    const onRename = jest.fn(() => screen.queryAllByText('Studio').length);
    renderComponent(<Menu onRename={onRename} />);

    await pressButton('Rename');
    await finishAnimations();

    expect(onRename).toHaveBeenCalledTimes(1);
    expect(onRename).toHaveReturnedWith(0);
  });

  test('runs no action when it is closed without a choice', async () => {
    const onRename = jest.fn();
    renderComponent(<Menu onRename={onRename} />);

    await pressButton('Close');
    await finishAnimations();

    expect(onRename).not.toHaveBeenCalled();
  });
});

describe('OptionSheet', () => {
  function renderOptions() {
    const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
    renderComponent(
      <OptionSheet
        isVisible
        title="Status"
        value="open"
        options={[
          { value: 'open', label: 'Open' },
          { value: 'done', label: 'Done' },
        ]}
        {...callbacks}
      />,
    );
    return callbacks;
  }

  test('marks the current option', () => {
    renderOptions();

    expect(screen.getByRole('radio', { name: 'Open' })).toBeChecked();
  });

  test('reports the chosen option and closes', async () => {
    const { onChange, onClose } = renderOptions();

    await userEvent.press(screen.getByRole('radio', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('done');
    expect(onClose).toHaveBeenCalledTimes(1);
  });
});
