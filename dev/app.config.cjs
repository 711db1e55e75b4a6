const {expo} = require('../app.json');

// Paths in app.json are relative to the project root and do not resolve from dev/.
module.exports = {
  ...expo,
  icon: undefined,
  android: {...expo.android, adaptiveIcon: undefined},
  plugins: [],
  // The screenshot script runs this entry in Chromium.
  platforms: [...expo.platforms, 'web'],
};
