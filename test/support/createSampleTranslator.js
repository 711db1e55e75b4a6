import {createSampleServices} from './createSampleServices.js';

/** Returns functions that run the real analysis on the sample dictionary. */
export function createSampleTranslator(options) {
  const {levelIndex, sentences, translation} = createSampleServices(options);

  async function getBreakdown(text, lang = 'en') {
    await levelIndex.load();
    return sentences.getBreakdown(text, {lang});
  }

  async function translateText(text, lang = 'en') {
    await levelIndex.load();
    return translation.translate(text, lang);
  }

  return {getBreakdown, translateText};
}
