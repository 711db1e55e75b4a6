export const NAME_PROPERTIES = {pos: 'properNoun', source: 'name'};

/** Returns an Analysis with null for each property that is not given. */
export function createAnalysis(properties) {
  return {
    wordId: null,
    homonymNr: null,
    pos: null,
    cefr: null,
    formCode: null,
    ...properties,
  };
}
