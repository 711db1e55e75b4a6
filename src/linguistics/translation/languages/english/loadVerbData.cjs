// CommonJS, because these packages publish only JSON files, and require() loads
// JSON in Node, Metro and Jest alike.
const {mergeVerbsData} = require('english-verbs-helper');

/** Returns verb -> [past, past participle, gerund] for english-verbs-helper. */
exports.loadVerbData = () => {
  const gerunds = require('english-verbs-gerunds/dist/gerunds.json');
  // The irregular list lacks many verbs that double a consonant: "preferred".
  const doubledPasts = Object.entries(gerunds)
    .filter(([verb, gerund]) => gerund === `${verb}${verb.at(-1)}ing`)
    .map(([verb, gerund]) => {
      const past = gerund.replace(/ing$/, 'ed');
      return [verb, [[past, past]]];
    });
  return mergeVerbsData(
    {
      ...Object.fromEntries(doubledPasts),
      ...require('english-verbs-irregular/dist/verbs.json'),
    },
    gerunds,
  );
};
