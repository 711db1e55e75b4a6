// CommonJS, because these packages publish only JSON files, and require() loads
// JSON in Node, Metro and Jest alike.
const {mergeVerbsData} = require('english-verbs-helper');

/** Returns the irregular past forms and gerunds for english-verbs-helper. */
exports.loadVerbData = () =>
  mergeVerbsData(
    require('english-verbs-irregular/dist/verbs.json'),
    require('english-verbs-gerunds/dist/gerunds.json'),
  );
