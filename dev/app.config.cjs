const {expo} = require('../app.json');

// Paths in app.json are relative to the project root and do not resolve from dev/.
module.exports = {
  ...expo,
  icon: undefined,
  android: {...expo.android, adaptiveIcon: undefined},
  plugins: [],
};
