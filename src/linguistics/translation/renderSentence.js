import {countSenseLanguages} from '../glosses.js';
import {getGrammar} from './languages/getGrammar.js';
import {createWords} from './parsing/createWords.js';
import {parseClauses} from './parsing/parseClauses.js';
import {isQuestionWord} from './parsing/wordClasses.js';
import {renderClause} from './rendering/renderClause.js';
import {chooseEquivalent} from './senses/chooseEquivalent.js';

/**
 * "kodus olema" is listed as "to know a subject" but usually means "to be at
 * home". Such a minor sense is translated into only one language.
 */
const isUsuallyLiteral = ({lemma, senses}) =>
  lemma.endsWith(' olema') &&
  senses.every(sense => countSenseLanguages(sense) <= 1);

/**
 * An expression replaces its words if it has a translation in lang. A phrasal
 * verb also does in English, since its words rarely add up to its meaning.
 */
function replacesItsWords(expression, lang) {
  const equivalent = chooseEquivalent(expression, lang);
  if (!equivalent || isUsuallyLiteral(expression)) return false;
  return equivalent.lang === lang || expression.kind === 'phrasalVerb';
}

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
export function renderSentence({tokens, expressions}, lang) {
  const grammar = getGrammar(lang);
  const words = createWords(
    tokens,
    expressions.filter(expression => replacesItsWords(expression, lang)),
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
