import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ThemeProvider, useStyles } from '../../src/components';
import type { ColorScheme, Theme } from '../../src/theme';

const createTextStyle = ({ colors }: Theme) => ({ color: colors.text });

function Label({ createStyles }: { createStyles: typeof createTextStyle }) {
  return <Text style={useStyles(createStyles)}>Label</Text>;
}

function createLabels(
  colorScheme: ColorScheme,
  createStyles = createTextStyle,
) {
  return (
    <ThemeProvider colorScheme={colorScheme}>
      <Label createStyles={createStyles} />
      <Label createStyles={createStyles} />
    </ThemeProvider>
  );
}

test('creates the styles once for all instances', () => {
  const createStyles = jest.fn(createTextStyle);

  render(createLabels('light', createStyles));

  expect(createStyles).toHaveBeenCalledTimes(1);
});

test('follows a change of colour scheme', () => {
  render(createLabels('light'));

  screen.rerender(createLabels('dark'));

  expect(screen.getAllByText('Label')[0]).toHaveStyle({ color: '#f3f4f6' });
});
