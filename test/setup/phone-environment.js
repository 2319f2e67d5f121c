const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const NativeEnvironment = require('jest-expo/src/preset/nativeEnvironment');

/** React Native's test environment, with real Skia (as CanvasKit) to draw on. */
module.exports = class PhoneEnvironment extends NativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
  }
};
