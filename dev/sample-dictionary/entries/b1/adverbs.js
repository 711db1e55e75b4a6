export default `
hiljemalt | adverb | B1
  sense: at the latest | не поздне́е | не пізніше | au plus tard | spätestens
  definition: mitte hiljem kui
  example: Tule hiljemalt kell kuus. | Приходи не позднее шести.
`;
