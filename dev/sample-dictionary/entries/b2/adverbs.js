export default `
hiljemalt | adverb | B2
  sense: at the latest | не поздне́е | не пізніше | au plus tard | spätestens
  definition: mitte hiljem kui
  example: Tule hiljemalt kell kuus. | Приходи не позднее шести.

kuidagi | adverb | B2
  sense: somehow | ка́к-то | якось | d'une façon ou d'une autre | irgendwie
  definition: mingil viisil
  example: Kas ma saan kuidagi aidata?

kõigest | adverb | B2
  sense: merely, only | всего́ лишь | лише | seulement | bloß
  definition: mitte rohkem kui
  example: Pilet maksab kõigest kaks eurot.
`;
