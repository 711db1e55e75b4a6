/** Creates a translation service that gives the same answers for every text. */
export function createFakeTranslationService({
  translation = 'A fixed translation.',
  detectedLang = 'et',
} = {}) {
  return {
    translate: async () => translation,
    detect: async () => detectedLang,
  };
}
