import NetInfo from '@react-native-community/netinfo';
import { createNativeNetworkStatus } from '../../src/platform/native/createNativeNetworkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns off the reachability requests of the library', () => {
  createNativeNetworkStatus();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('with isConnected %j, isOnline is %j', (isConnected, expected) => {
  const networkStatus = createNativeNetworkStatus();
  const [listener] = NetInfo.addEventListener.mock.lastCall;

  listener({ isConnected });

  expect(networkStatus.isOnline()).toBe(expected);
});
