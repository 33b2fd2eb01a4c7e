import { fireEvent, render, screen } from '@testing-library/react-native';
import { NativeWebView } from '../../src/platform/native/NativeWebView';

jest.mock('react-native-webview', () => {
  const { View } = require('react-native');
  return { WebView: props => <View testID="native-view" {...props} /> };
});

function renderView(onMessage = jest.fn()) {
  render(
    <NativeWebView ref={null} html="" label="Note" onMessage={onMessage} />,
  );
  return screen.getByTestId('native-view');
}

test.each([
  ['about:blank', true],
  ['https://example.test/', false],
  ['file:///notes.html', false],
  ['tel:123', false],
])('navigation to %s is allowed: %s', (url, expected) => {
  const { props } = renderView();

  expect(props.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the view after %s',
  eventName => {
    const view = renderView();

    fireEvent(view, eventName);

    expect(screen.getByTestId('native-view') === view).toBe(false);
  },
);

test('passes on the data of a message', () => {
  const onMessage = jest.fn();

  fireEvent(renderView(onMessage), 'message', { nativeEvent: { data: '{}' } });

  expect(onMessage).toHaveBeenCalledWith('{}');
});
