import {isNegativeWord} from '../parsing/wordClasses.js';
import {findSenseHints} from './findSenseHints.js';
import {createEquivalent, translateWord} from './translateWord.js';

const TWO_WORD_CONCEPTS = ['howMuch', 'howMany', 'atWhatTime'];

/** "kõige suurem" is literally "most bigger". English says "biggest". */
function mergeSuperlatives(words, grammar) {
  words.forEach((word, index) => {
    const comparative = words[index + 1]?.equivalent;
    if (word.lemma !== 'kõige' || !comparative) return;
    const superlative = grammar.toSuperlative(comparative.text);
    if (superlative !== comparative.text) {
      comparative.text = superlative;
      word.equivalent = createEquivalent('', grammar);
    }
  });
}

/** The second word of "kui palju" (how much) carries the whole translation. */
function mergeTwoWordConcepts(words, grammar) {
  words.forEach((word, index) => {
    if (!TWO_WORD_CONCEPTS.includes(words[index + 1]?.concept)) return;
    const gloss = word.equivalent?.text;
    word.equivalent = {...createEquivalent('', grammar), gloss};
  });
}

/** Sets equivalent on each word of clause. */
export function assignEquivalents(clause, grammar) {
  const {words, verb, construction} = clause;
  for (const word of words) {
    const hints = findSenseHints(word, clause);
    word.equivalent = translateWord(word, grammar, hints);
  }
  if (construction) {
    const text = grammar.constructionVerbs[construction.name];
    verb.main.equivalent = createEquivalent(text, grammar);
  }
  for (const word of words.filter(isNegativeWord).slice(1)) {
    word.equivalent.text =
      grammar.laterNegativeWords[word.concept] ?? word.equivalent.text;
  }
  mergeTwoWordConcepts(words, grammar);
  mergeSuperlatives(words, grammar);
}
