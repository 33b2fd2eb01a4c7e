const { TestEnvironment } = require('jest-environment-node');

const defaultTimeZone = process.env.TZ;

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Adds the global `setTimeZone`, which lasts until the end of the test. A test
 * cannot set `process.env.TZ` itself, because it receives a copy of `process`.
 */
module.exports = class NodeEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      setTimeZone(defaultTimeZone);
    }
  }
};
