import {buildGlosses, pickGloss} from '../glosses.js';
import {getGrammar} from './languages/getGrammar.js';
import {renderSentence} from './renderSentence.js';
import {chooseEquivalent} from './senses/chooseEquivalent.js';

/**
 * Returns {text, lang} by token index. The chips of an idiom stay literal, so
 * that a learner sees what it is made of; a phrasal verb shows its meaning.
 */
function collectContextGlosses({tokens, expressions}, lang) {
  const {applySoundChanges} = getGrammar(lang);
  const phrasalVerbs = expressions.filter(({kind}) => kind === 'phrasalVerb');
  return new Map(
    renderSentence({tokens, expressions: phrasalVerbs}, lang)
      .flatMap(({segments = []}) => segments)
      .filter(({word, gloss}) => word?.equivalent && gloss)
      .map(({word, gloss}) => [
        word.index,
        {text: applySoundChanges(gloss), lang: word.equivalent.lang},
      ]),
  );
}

function glossTokens(sentence, lang) {
  const glosses = collectContextGlosses(sentence, lang);
  const hasFallback = [...glosses.values()].some(gloss => gloss.lang !== lang);
  const englishGlosses = hasFallback
    ? collectContextGlosses(sentence, 'en')
    : null;

  function findGloss(token, index) {
    if (token.kind !== 'word') return null;
    const gloss = glosses.get(index);
    const isFallback = gloss && gloss.lang !== lang;
    return (
      (isFallback ? englishGlosses.get(index) : gloss) ??
      chooseEquivalent(token, lang)
    );
  }

  return sentence.tokens.map((token, index) => {
    const gloss = findGloss(token, index);
    return {
      ...token,
      gloss: gloss?.text ?? null,
      glossLang: gloss?.lang ?? null,
    };
  });
}

function glossExpression(expression, lang) {
  const gloss = pickGloss(
    {...buildGlosses(expression.senses), et: expression.definition},
    lang,
  );
  return {
    ...expression,
    meaning: gloss?.text ?? null,
    meaningLang: gloss?.lang ?? null,
  };
}

/**
 * Adds gloss and glossLang to tokens, and meaning and meaningLang to
 * expressions. gloss is null for numbers, punctuation and untranslated words.
 */
export function glossSentence(analyzedSentence, lang) {
  return {
    tokens: glossTokens(analyzedSentence, lang),
    expressions: analyzedSentence.expressions.map(expression =>
      glossExpression(expression, lang),
    ),
  };
}
