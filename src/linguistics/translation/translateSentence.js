import {glossSentence} from './glossSentence.js';

/** Returns the literal translation of an analyzed sentence in lang. */
export function translateSentence(analyzedSentence, lang) {
  return glossSentence(analyzedSentence, lang)
    .tokens.map(token => token.gloss ?? token.surface)
    .join(' ')
    .replace(/ ([.,!?:;])/g, '$1');
}
