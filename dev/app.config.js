const { expo } = require('../app.json');

// A development build takes its native settings from the root app.json, so none are repeated.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single' },
};
