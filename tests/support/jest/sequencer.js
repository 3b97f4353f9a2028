const { default: DefaultSequencer } = require("@jest/test-sequencer");

/**
 * Starts one screen test, then the Node tests, then the other screen tests. On a first run, one
 * worker fills the Babel cache while the others have work that does not need it.
 */
module.exports = class CacheWarmingSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const screenTests = sortedTests.filter(({ path }) => path.endsWith(".tsx"));
    const nodeTests = sortedTests.filter(({ path }) => !path.endsWith(".tsx"));
    return [...screenTests.slice(0, 1), ...nodeTests, ...screenTests.slice(1)];
  }
};
