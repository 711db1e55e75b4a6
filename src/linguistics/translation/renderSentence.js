import {getGrammar} from './languages/getGrammar.js';
import {createWords} from './parsing/createWords.js';
import {parseClauses} from './parsing/parseClauses.js';
import {isQuestionWord} from './parsing/wordClasses.js';
import {renderClause} from './rendering/renderClause.js';
import {selectExpressions} from './senses/selectExpressions.js';

/** "Ma tean, et..." (I know that...), "Ma tean, kus..." (I know where...). */
function isCommaBeforeComplement({punctuation}, next) {
  if (punctuation?.surface !== ',' || next?.type !== 'subordinate') {
    return false;
  }
  const [opener] = next.words;
  return (
    opener.hasSpaceBefore &&
    Boolean(next.previous?.verb) &&
    (opener.lemma === 'et' || (isQuestionWord(opener) && !opener.antecedent))
  );
}

/** Returns {segments, words} for each clause and {punctuation} for each mark. */
export function renderSentence(sentence, lang) {
  const grammar = getGrammar(lang);
  const words = createWords(
    sentence.tokens,
    selectExpressions(sentence, grammar),
  );
  return parseClauses(words, grammar)
    .filter(
      (item, index, items) =>
        !(
          grammar.omitsCommaBeforeComplement &&
          isCommaBeforeComplement(item, items[index + 1])
        ),
    )
    .map(item =>
      item.punctuation
        ? item
        : {segments: renderClause(item, grammar), words: item.words},
    );
}
