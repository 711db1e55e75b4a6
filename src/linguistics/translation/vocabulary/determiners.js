// An empty cell leaves the pronoun to the general rules of its language.

/** The genitive of a pronoun before a noun. */
export const POSSESSIVES = {
  mina: 'my | мой | мій | mon | mein',
  sina: 'your | твой | твій | ton | dein',
  tema: 'his/her | его/её | його/її | son | sein/ihr',
  meie: 'our | наш | наш | notre | unser',
  teie: 'your | ваш | ваш | votre | Ihr',
  nemad: 'their | их | їхній | leur | ihr',
  need: 'their | их | їхній | leur | ihr',
  see: 'its | его | його | son | sein',
  kes: 'whose | чей | чий | - | wessen',
  mis: 'whose | - | - | - | -',
  oma: '- | свой | свій | - | -',
};

/** Pronouns whose translation before a noun differs from their gloss. */
export const DETERMINERS = {
  ükski: 'any | - | - | - | -',
  see: '- | этот | цей | - | dieser',
  need: '- | этот | цей | - | -',
  kõik: '- | весь | весь | - | -',
  mis: '- | какой | який | quel | welcher',
};

/** "ennast" (oneself) by subject. */
export const REFLEXIVES = {
  mina: 'myself | - | - | - | mich selbst',
  sina: 'yourself | - | - | - | dich selbst',
  tema: 'himself/herself | - | - | - | sich selbst',
  meie: 'ourselves | - | - | - | uns selbst',
  teie: 'yourself | - | - | - | sich selbst',
  nemad: 'themselves | - | - | - | sich selbst',
};
