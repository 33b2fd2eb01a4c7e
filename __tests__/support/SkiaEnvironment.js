const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

let canvasKitPromise;

/** A test file that draws with Skia selects this environment in its docblock. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    canvasKitPromise ??= loadCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
  }
};
