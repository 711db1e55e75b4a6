import {getGrammar} from './languages/getGrammar.js';
import {isSentenceEnd} from './parsing/wordClasses.js';
import {joinSegments} from './rendering/segments.js';
import {renderSentence} from './renderSentence.js';
import {addFormulas, applyBuiltInSenses} from './senses/builtInSenses.js';

const capitalizeText = text =>
  text.replace(/^\P{L}?\p{L}/u, start => start.toUpperCase());

/** Returns the literal translation of an analyzed sentence in lang. */
export function translateSentence(analyzedSentence, lang) {
  const {applySoundChanges} = getGrammar(lang);
  const sentence = addFormulas(applyBuiltInSenses(analyzedSentence));
  let translation = '';
  let isSentenceStart = true;
  for (const {punctuation, segments, words} of renderSentence(sentence, lang)) {
    if ((punctuation ?? words[0]).hasSpaceBefore) translation += ' ';
    if (punctuation) {
      translation += punctuation.surface;
      isSentenceStart ||= isSentenceEnd(punctuation);
    } else {
      const text = applySoundChanges(joinSegments(segments));
      translation += isSentenceStart ? capitalizeText(text) : text;
      isSentenceStart = false;
    }
  }
  return translation.trim();
}
