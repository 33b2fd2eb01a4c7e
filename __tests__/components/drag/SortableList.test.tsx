import {
  act,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SortableList } from '../../../src/components/drag';
import { ThemeProvider } from '../../../src/components/ThemeProvider';
import { finishAnimations } from '../renderComponent';

// Jest has no layout. The list and its first row share this origin.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  measure: () => ({ x: 0, y: 0, pageX: 0, pageY: 0, width: 300, height: 50 }),
}));

// Installed once: a reinstall would discard the frame loop's pending cleanup.
jest.useFakeTimers();

const onMove = jest.fn();

beforeEach(() => {
  onMove.mockReset();
});

function Providers({ children }: PropsWithChildren) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider colorScheme="light">{children}</ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function createList(itemIds: string[]) {
  return (
    <SortableList
      items={itemIds.map(id => ({ id }))}
      getItemLabel={item => item.id}
      renderItem={({ handle }) => handle}
      onMove={onMove}
    />
  );
}

function renderList(itemIds = ['A', 'B', 'C']) {
  render(createList(itemIds), { wrapper: Providers });
  const rows = screen.root.findAll(node => node.props.onLayout !== undefined);
  rows.forEach(row => {
    fireEvent(row, 'layout', { nativeEvent: { layout: { height: 50 } } });
  });
}

function getHandle(itemId: string) {
  return screen.getByRole('button', { name: `Reorder ${itemId}` });
}

function queryLiftedItem() {
  return screen.queryByTestId('lifted-item', { includeHiddenElements: true });
}

async function dragFirstRow(absoluteY: number, endState: State = State.END) {
  fireGestureHandler(getByGestureTestId('longPress-rows-0'), [
    { state: State.BEGAN, absoluteY: 0 },
    { state: State.ACTIVE, absoluteY },
    { state: endState, absoluteY },
  ]);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('dragging', () => {
  test('reports the new index of a dropped row once', async () => {
    renderList();

    await dragFirstRow(100);
    await finishAnimations();

    expect(onMove.mock.calls).toEqual([[0, 2]]);
  });

  test('reports nothing for a drop at the source', async () => {
    renderList();

    await dragFirstRow(10);
    await finishAnimations();

    expect(onMove).not.toHaveBeenCalled();
  });

  test('reports only the drag that follows a canceled one', async () => {
    renderList();
    await dragFirstRow(100, State.CANCELLED);
    await finishAnimations();

    await dragFirstRow(50);
    await finishAnimations();

    expect(onMove.mock.calls).toEqual([[0, 1]]);
  });

  test('cancels the drag when the items change', async () => {
    renderList();
    await dragFirstRow(100);

    screen.rerender(createList(['D', 'A', 'B', 'C']));
    await finishAnimations();

    expect(onMove).not.toHaveBeenCalled();
  });

  test('keeps the row at its target while onMove is pending', async () => {
    onMove.mockReturnValue(new Promise(() => {}));
    renderList();

    await dragFirstRow(100);
    await finishAnimations();

    expect(queryLiftedItem()).not.toBeNull();
  });

  test('ends the drag when onMove leaves the items unchanged', async () => {
    renderList();

    await dragFirstRow(100);
    await finishAnimations();

    expect(queryLiftedItem()).toBeNull();
  });
});

describe('moving without a drag', () => {
  test.each([
    ['A', ['Move down', 'Move to bottom']],
    ['B', ['Move up', 'Move down']],
    ['C', ['Move to top', 'Move up']],
  ])('offers row %s the accessibility actions %j', (itemId, labels) => {
    renderList();

    expect(getHandle(itemId).props.accessibilityActions).toMatchObject(
      labels.map(label => ({ label })),
    );
  });

  test('moves a row by an accessibility action', () => {
    renderList();

    fireEvent(getHandle('B'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move up' },
    });

    expect(onMove).toHaveBeenCalledWith(1, 0);
  });

  test("moves a row from its handle's menu", async () => {
    const user = userEvent.setup();
    renderList();

    await user.press(getHandle('A'));
    await finishAnimations();
    await user.press(screen.getByRole('button', { name: 'Move to bottom' }));
    await finishAnimations();

    expect(onMove).toHaveBeenCalledWith(0, 2);
  });

  test('disables the handle of an only row', () => {
    renderList(['A']);

    expect(getHandle('A')).toBeDisabled();
  });
});
