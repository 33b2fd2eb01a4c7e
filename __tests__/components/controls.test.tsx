import { screen, userEvent } from '@testing-library/react-native';
import {
  Button,
  Checkbox,
  ListRow,
  OperationProgress,
  ProgressBar,
  SearchField,
  SegmentedControl,
  Switch,
} from '../../src/components';
import { pressButton, renderComponent } from './renderComponent';

test.each([{ disabled: true }, { isLoading: true }])(
  'a Button with %j ignores a press',
  async props => {
    const onPress = jest.fn();
    renderComponent(<Button label="Run" onPress={onPress} {...props} />);

    await pressButton('Run');

    expect(onPress).not.toHaveBeenCalled();
  },
);

test.each([
  ['switch', Switch],
  ['checkbox', Checkbox],
])('a %s reports the opposite of its state', async (role, Toggle) => {
  const onChange = jest.fn();
  renderComponent(<Toggle label="Done" isChecked onChange={onChange} />);

  await userEvent.press(
    screen.getByRole(role, { name: 'Done', checked: true }),
  );

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a ListRow control is pressed independently of the row', async () => {
  const onPress = jest.fn();
  const onChange = jest.fn();
  renderComponent(
    <ListRow
      title="Buy lentils"
      onPress={onPress}
      leadingControl={
        <Checkbox label="Done" isChecked={false} onChange={onChange} />
      }
    />,
  );

  await userEvent.press(screen.getByRole('checkbox', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith(true);
  expect(onPress).not.toHaveBeenCalled();
});

test('a SegmentedControl reports the pressed option', async () => {
  const onChange = jest.fn();
  renderComponent(
    <SegmentedControl
      label="Mode"
      value="text"
      options={[
        { value: 'text', label: 'Text' },
        { value: 'query', label: 'Query' },
      ]}
      onChange={onChange}
    />,
  );

  await userEvent.press(
    screen.getByRole('radio', { name: 'Query', checked: false }),
  );

  expect(onChange).toHaveBeenCalledWith('query');
});

test('a SearchField clears its text', async () => {
  const onChangeText = jest.fn();
  renderComponent(
    <SearchField label="Search" value="glaze" onChangeText={onChangeText} />,
  );

  await pressButton('Clear search');

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a ProgressBar clamps a value above its maximum', () => {
  renderComponent(<ProgressBar label="Objects" value={62} max={50} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({
    now: 50,
    max: 50,
  });
});

test('OperationProgress shows formatted counts', () => {
  renderComponent(
    <OperationProgress
      label="Importing"
      completedCount={420}
      totalCount={1200}
    />,
  );

  expect(screen.getByText('420 of 1,200')).toBeOnTheScreen();
});
