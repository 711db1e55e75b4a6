/** I, you, he/she, we, you (plural or polite), they. */
export const PERSONAL_PRONOUNS = [
  'mina',
  'sina',
  'tema',
  'meie',
  'teie',
  'nemad',
];

const PERSON_COUNT = 3;

/** Returns the index in PERSONAL_PRONOUNS, and in every conjugation table. */
export const getPersonIndex = ({person, number}) =>
  person - 1 + (number === 'plural' ? PERSON_COUNT : 0);

export const getPersonalPronoun = features =>
  PERSONAL_PRONOUNS[getPersonIndex(features)];

/** Returns 1, 2 or 3. Every subject but a personal pronoun is third person. */
export function getPerson({lemma}) {
  const index = PERSONAL_PRONOUNS.indexOf(lemma);
  return index < 0 ? 3 : (index % PERSON_COUNT) + 1;
}
