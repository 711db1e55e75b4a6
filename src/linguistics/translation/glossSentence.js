import {isName} from '../analysis/readings.js';
import {buildGlosses, pickGloss} from '../glosses.js';
import {getGrammar} from './languages/getGrammar.js';
import {renderSentence} from './renderSentence.js';
import {applyBuiltInSenses} from './senses/builtInSenses.js';
import {chooseEquivalent} from './senses/chooseEquivalent.js';

const MAX_CHIP_MEANING_LENGTH = 20;

/**
 * Both chips of a two-word expression show its meaning if that is short:
 * "jääb … ära" is "is cancelled". Other expressions keep the gloss of each
 * word, as does an expression that is broken down on its own.
 */
const sharesChipGloss = (expression, tokens, lang) =>
  expression.tokenIndexes.length === 2 &&
  tokens.length > 2 &&
  chooseEquivalent(expression, lang)?.text.length <= MAX_CHIP_MEANING_LENGTH;

/** Returns {text, lang} by token index. All words of an expression share one. */
function collectContextGlosses({tokens, expressions}, lang) {
  const {applySoundChanges} = getGrammar(lang);
  const sentence = {
    tokens,
    expressions: expressions.filter(expression =>
      sharesChipGloss(expression, tokens, lang),
    ),
  };
  return new Map(
    renderSentence(sentence, lang)
      .flatMap(({segments = []}) => segments)
      .filter(({word, gloss}) => word?.equivalent && gloss)
      .flatMap(({word, gloss}) =>
        word.tokenIndexes.map(index => [
          index,
          {text: applySoundChanges(gloss), lang: word.equivalent.lang},
        ]),
      ),
  );
}

function glossTokens(sentence, lang) {
  const glosses = collectContextGlosses(sentence, lang);
  const hasFallback = [...glosses.values()].some(gloss => gloss.lang !== lang);
  const englishGlosses = hasFallback
    ? collectContextGlosses(sentence, 'en')
    : null;

  function findGloss(token, index) {
    if (token.kind === 'number' && token.pos === 'ordinal') {
      return {text: getGrammar(lang).formatOrdinal(token.lemma), lang};
    }
    if (token.kind !== 'word') return null;
    const gloss = glosses.get(index);
    // A name or an address is not repeated under itself.
    if (isName(token) && gloss?.text === token.surface) {
      return null;
    }
    const isFallback = gloss && gloss.lang !== lang;
    return (
      (isFallback ? englishGlosses.get(index) : gloss) ??
      chooseEquivalent(token, lang)
    );
  }

  return sentence.tokens.map((token, index) => {
    const {text = null, lang: glossLang = null} = findGloss(token, index) ?? {};
    return {...token, gloss: text, glossLang};
  });
}

function glossExpression(expression, lang) {
  const glosses = buildGlosses(expression.senses);
  const {text = null, lang: meaningLang = null} =
    pickGloss({...glosses, et: expression.definition}, lang) ?? {};
  return {...expression, meaning: text, meaningLang};
}

/**
 * Adds gloss and glossLang to tokens, and meaning and meaningLang to
 * expressions. gloss is null for cardinal numbers, punctuation, untranslated words and
 * names that need no translation.
 */
export function glossSentence(analyzedSentence, lang) {
  const sentence = applyBuiltInSenses(analyzedSentence);
  return {
    tokens: glossTokens(sentence, lang),
    expressions: sentence.expressions.map(expression =>
      glossExpression(expression, lang),
    ),
  };
}
