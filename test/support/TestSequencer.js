const { default: DefaultSequencer } = require('@jest/test-sequencer');
const union = require('lodash/union');
const uniqBy = require('lodash/uniqBy');

/**
 * Runs one file of each project, then the unit tests, then the rest. With a cold cache, one worker
 * thus transforms React Native for each platform; in the default order, every worker would.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const unitTests = sortedTests.filter(
      ({ context }) => context.config.displayName.name === 'unit',
    );
    return union(uniqBy(sortedTests, 'context'), unitTests, sortedTests);
  }
};
