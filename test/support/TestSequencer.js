const { default: DefaultSequencer } = require('@jest/test-sequencer');
const sortBy = require('lodash/sortBy');

function getPriority({ path, context }) {
  if (path.endsWith('checks.test.js')) return 0;
  return context.config.displayName.name === 'unit' ? 1 : 2;
}

/**
 * Starts the acceptance checks, which load the whole app, and runs the unit tests beside them. With
 * a cold cache, one worker thus transforms the app for each platform; in the default order, every
 * worker would.
 */
module.exports = class TestSequencer extends DefaultSequencer {
  sort(tests) {
    return sortBy(super.sort(tests), getPriority);
  }
};
