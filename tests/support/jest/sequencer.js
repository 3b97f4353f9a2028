const { default: DefaultSequencer } = require("@jest/test-sequencer");
const { partition } = require("es-toolkit");

const WHOLE_APP_TEST = /\/tests\/\w+\/[^/]+\.tsx$/;

/**
 * Starts one test that loads the whole app, then the tests that do not, then the rest. On a first
 * run, one worker fills the Babel cache while the others have work that does not need it.
 */
module.exports = class CacheWarmingSequencer extends DefaultSequencer {
  sort(tests) {
    const [appTests, otherTests] = partition(super.sort(tests), ({ path }) =>
      WHOLE_APP_TEST.test(path),
    );
    return [...appTests.slice(0, 1), ...otherTests, ...appTests.slice(1)];
  }
};
