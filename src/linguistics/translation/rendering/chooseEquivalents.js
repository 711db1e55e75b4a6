import {isNegativeWord} from '../parsing/wordClasses.js';
import {findSenseHints} from '../senses/findSenseHints.js';
import {createEquivalent, translateWord} from './renderWord.js';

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
    if (
      ['howMuch', 'howMany', 'atWhatTime'].includes(words[index + 1]?.concept)
    ) {
      word.equivalent = {
        ...createEquivalent('', grammar),
        gloss: word.equivalent?.text,
      };
    }
  });
}

/** Sets equivalent on each word of clause. */
export function chooseEquivalents(clause, grammar) {
  const {words, verb, construction} = clause;
  for (const word of words) {
    word.equivalent = translateWord(
      word,
      grammar,
      findSenseHints(word, clause),
    );
  }
  if (construction) {
    verb.main.equivalent = createEquivalent(
      grammar.constructionVerbs[construction.name],
      grammar,
    );
  }
  for (const word of words.filter(isNegativeWord).slice(1)) {
    word.equivalent.text =
      grammar.laterNegativeWords[word.concept] ?? word.equivalent.text;
  }
  mergeTwoWordConcepts(words, grammar);
  mergeSuperlatives(words, grammar);
}
