const { default: appConfig } = require('tsx/cjs/api').require('../app.config.ts', module.filename);

const { name, slug, scheme, version, orientation, userInterfaceStyle } = appConfig;

// Native build settings are left out: this project runs only in a browser and in Expo Go.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: '../assets/favicon.png' },
};
