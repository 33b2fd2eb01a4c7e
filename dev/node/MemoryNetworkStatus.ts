import { ObservableValue } from '../../src/models/ObservableValue';
import type { NetworkStatus } from '../../src/platform/NetworkStatus';

export class MemoryNetworkStatus implements NetworkStatus {
  private readonly state = new ObservableValue(true);

  readonly isOnline = this.state.getValue;
  readonly subscribeToChanges = this.state.subscribeToValue;

  setOnline(isOnline: boolean): void {
    this.state.setValue(isOnline);
  }
}
