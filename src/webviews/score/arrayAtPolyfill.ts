// VexFlow calls `Array.prototype.at`, which needs Safari 15.4 or Chrome 92.
if (!('at' in Array.prototype)) {
  Reflect.defineProperty(Array.prototype, 'at', {
    configurable: true,
    writable: true,
    value(this: unknown[], index: number): unknown {
      return this[index < 0 ? this.length + index : index];
    },
  });
}
