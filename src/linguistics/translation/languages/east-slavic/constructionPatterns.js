/** As in Estonian, the person is not the subject: "у меня есть", "мне нужно". */
export const SLAVIC_CONSTRUCTION_PATTERNS = {
  age: {experiencer: 'recipient', theme: 'adverbial'},
  become: {theme: 'result'},
  exist: {theme: 'subject', negatedTheme: 'of'},
  feel: {experiencer: 'recipient', theme: 'predicate'},
  have: {experiencer: 'atPerson', theme: 'subject', negatedTheme: 'of'},
  like: {experiencer: 'recipient', theme: 'subject'},
  necessary: {experiencer: 'recipient'},
  need: {experiencer: 'recipient', theme: 'subject'},
};
