import fc from 'fast-check';
import {findFunctionWords} from '../function-words/functionWords.js';
import {TRANSLATION_LANGUAGES} from '../languages.js';
import {CASES_BY_CODE} from '../morphCodes.js';
import {glossSentence} from './glossSentence.js';
import {translateSentence} from './translateSentence.js';

const pickWord = text => fc.constantFrom(...text.trim().split(/\s+/));

const formCodes = fc.oneof(
  fc.constantFrom(
    ...Object.keys(CASES_BY_CODE).flatMap(code => [`Sg${code}`, `Pl${code}`]),
  ),
  pickWord(`
    ID IndPrSg1 IndPrSg3 IndIpfPl2 IndPrPs_ IndPrIps IndIpfIps KndPrPs KndPtPl1
    KvtPrPs ImpPrSg2 ImpPrPl1 ImpPrPs Inf Sup SupIn SupAb Ger PtsPrPs PtsPtPs
    PtsPtIps PtsPtPsNeg Neg ??`),
  fc.constant(null),
);

const equivalents = fc.array(
  fc.oneof(
    fc.constantFrom(
      'go',
      'be late',
      'идти',
      'деньги',
      'арендная плата',
      'іти',
      'se lever',
      'sich anziehen',
      '(x)',
    ),
    fc.string({unit: 'grapheme', maxLength: 6}),
    fc.stringMatching(/^[а-я]{1,4}$/),
  ),
  {maxLength: 2},
);

const senses = fc.array(
  fc.record({
    meaningId: fc.nat(),
    translations: fc.dictionary(
      fc.constantFrom(...TRANSLATION_LANGUAGES),
      equivalents,
    ),
  }),
  {maxLength: 2},
);

// Lemmas that rules look for, with any part of speech and any morph code.
const contentWords = fc.record({
  lemma: fc.option(
    pickWord(`
      olema pidama saama tulema meeldima sadama viima kell kodu keel aasta vana
      pool klaas ema kaks mina mis kes ise Olena 5-aastane constructor __proto__`),
  ),
  pos: fc.option(
    pickWord(
      'noun verb adjective adverb pronoun numeral ordinal properNoun conjunction adposition interjection',
    ),
  ),
  formCode: formCodes,
  senses,
  suffix: fc.option(pickWord('mine m tu ja')),
  parts: fc.array(
    fc.record({surface: pickWord('osa'), lemma: pickWord('osa'), senses}),
    {maxLength: 2},
  ),
});

const functionWords = pickWord(`
  ma mul mulle ta teda oma see kes mis keegi midagi kõik kõige on oli pole ei
  ära mitte kas ega kui palju et ja vaja all enne tagasi pärast kus väga`).chain(
  form => fc.constantFrom(...findFunctionWords(form)),
);

const createToken = (kind, surface, analysis) => ({
  kind,
  surface,
  lemma: null,
  pos: null,
  formCode: null,
  senses: [],
  ...analysis,
  analyses: analysis ? [analysis] : [],
});

const tokens = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .oneof(contentWords, functionWords)
      .map(analysis => createToken('word', analysis.lemma ?? 'sõna', analysis)),
  },
  {
    weight: 1,
    arbitrary: pickWord('. , ? ! " €').map(mark =>
      createToken('punctuation', mark),
    ),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      createToken('word', 'ootel'),
      createToken('number', '21', {
        lemma: '21',
        pos: 'numeral',
        source: 'number',
      }),
    ),
  },
);

const sentences = fc
  .tuple(
    fc.array(tokens, {maxLength: 14, size: 'max'}),
    fc.nat(14),
    fc.uniqueArray(fc.nat(13), {minLength: 2, maxLength: 2}),
    senses,
  )
  .map(([items, clauseStartIndex, tokenIndexes, expressionSenses]) => ({
    tokens: items.map((token, index) => ({
      ...token,
      offset: index * 20,
      clauseIndex: index < clauseStartIndex ? 0 : 1,
    })),
    expressions: tokenIndexes.every(index => items[index]?.kind === 'word')
      ? [
          {
            lemma: `ära ${items[tokenIndexes[0]].lemma}`,
            kind: 'phrasalVerb',
            tokenIndexes,
            senses: expressionSenses,
          },
        ]
      : [],
  }));

const checkSentences = predicate =>
  fc.assert(fc.property(sentences, predicate), {numRuns: 500});

describe.each(TRANSLATION_LANGUAGES)('any analysis in %s', lang => {
  test('has a translation with no missing value in it', () => {
    checkSentences(sentence => {
      expect(translateSentence(sentence, lang)).not.toMatch(
        /undefined|\bnull\b|false|\[object|function /i,
      );
    });
  });

  test('has a non-empty gloss or null for each token', () => {
    checkSentences(sentence => {
      const glosses = glossSentence(sentence, lang).tokens.map(
        ({gloss}) => gloss ?? 'none',
      );

      expect(glosses).toEqual(
        sentence.tokens.map(() => expect.stringMatching(/./s)),
      );
    });
  });
});

test('leaves the analysis unchanged', () => {
  checkSentences(sentence => {
    const json = JSON.stringify(sentence);

    translateSentence(sentence, 'en');

    expect(JSON.stringify(sentence)).toBe(json);
  });
});
