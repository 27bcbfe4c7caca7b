const omit = require('lodash/omit');
const appConfig = require('../app.config');

module.exports = {
  // These fields hold paths relative to the root project, and only a native build reads them.
  ...omit(appConfig, ['icon', 'android.adaptiveIcon', 'plugins']),
  platforms: [...appConfig.platforms, 'web'],
};
