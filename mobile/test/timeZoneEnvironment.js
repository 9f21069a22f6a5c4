// Jest hands tests a copy of `process.env`, so only the environment can change the real time zone.
const { TestEnvironment } = require('jest-environment-node');

const DEFAULT_TIME_ZONE = 'Asia/Seoul';

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/** Starts every test in Seoul and exposes the global `setTimeZone(timeZone)`. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setTimeZone(DEFAULT_TIME_ZONE);
    this.global.setTimeZone = setTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(DEFAULT_TIME_ZONE);
  }
};
