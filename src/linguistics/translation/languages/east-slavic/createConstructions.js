/** Returns the constructions of Russian or Ukrainian, given their verbs. */
export const createConstructions = ({
  be,
  can,
  knowHow,
  like,
  must,
  need,
  possible,
}) => ({
  can: {verb: can},
  exist: {verb: be, subject: '', theme: 'subject', negatedTheme: 'of'},
  feel: {verb: be, experiencer: 'recipient', theme: 'predicate'},
  have: {
    verb: be,
    experiencer: 'atPerson',
    theme: 'subject',
    negatedTheme: 'of',
  },
  knowHow: {verb: knowHow},
  like: {verb: like, experiencer: 'recipient', theme: 'subject'},
  may: {verb: can},
  must: {verb: must},
  necessary: {verb: need, subject: '', experiencer: 'recipient'},
  need: {verb: need, subject: '', experiencer: 'recipient', theme: 'subject'},
  permitted: {verb: possible, subject: ''},
  possible: {verb: possible, subject: ''},
});
