import {buildGlosses, pickGloss} from '../glosses.js';

/** Adds gloss and glossLang to tokens, and meaning and meaningLang to expressions. */
export function glossSentence({tokens, expressions}, lang) {
  return {
    tokens: tokens.map(token => {
      const gloss = pickGloss(buildGlosses(token.senses ?? []), lang);
      return {
        ...token,
        gloss: gloss?.text.split(', ')[0] ?? null,
        glossLang: gloss?.lang ?? null,
      };
    }),
    expressions: expressions.map(expression => {
      const glosses = {
        ...buildGlosses(expression.senses ?? []),
        et: expression.definition,
      };
      const gloss = pickGloss(glosses, lang);
      return {
        ...expression,
        meaning: gloss?.text ?? null,
        meaningLang: gloss?.lang ?? null,
      };
    }),
  };
}
