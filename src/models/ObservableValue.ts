import { isJsonEqual } from './json';

/** A JSON value that notifies its listeners when its content changes. */
export class ObservableValue<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  /** Returns the function that unsubscribes `listener`. */
  readonly subscribeToValue = (
    listener: (value: Value) => void,
  ): (() => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  setValue(value: Value): void {
    if (!isJsonEqual(value, this.value)) {
      this.value = value;
      this.listeners.forEach(listener => listener(this.value));
    }
  }
}
