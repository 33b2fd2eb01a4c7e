import NetInfo from '@react-native-community/netinfo';
import { ObservableValue } from '../../models/ObservableValue';
import type { NetworkStatus } from '../NetworkStatus';

export function createNativeNetworkStatus(): NetworkStatus {
  // By default the library polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const isOnline = new ObservableValue(true);
  // `isConnected` is null while the state is unknown.
  NetInfo.addEventListener(state =>
    isOnline.setValue(state.isConnected !== false),
  );
  return {
    isOnline: isOnline.getValue,
    subscribeToChanges: isOnline.subscribeToValue,
  };
}
