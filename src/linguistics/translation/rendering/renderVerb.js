import {mapValues} from '../../tables.js';
import {getGrammar} from '../languages/getGrammar.js';
import {markFallback} from './renderWord.js';
import {createSegment, joinWords} from './segments.js';

/** Returns the form of the target language that a non-finite word takes. */
function getNonFiniteKind({nonFinite, case: supineCase, tense, voice}) {
  if (nonFinite === 'participle') {
    return tense === 'present' && voice === 'personal'
      ? 'presentParticiple'
      : 'pastParticiple';
  }
  // lugedes (while reading), lugemata (without reading), lugemas (reading)
  if (nonFinite === 'gerund') return 'gerund';
  if (supineCase === 'abessive') return 'negativeGerund';
  return ['inessive', 'elative'].includes(supineCase)
    ? 'progressive'
    : 'infinitive';
}

/** Returns the translation of an infinitive, gerund or participle. */
export function renderNonFiniteVerb(
  word,
  grammar,
  {followsModal = false, isBounded = false} = {},
) {
  const {equivalent} = word;
  if (!equivalent) return word.surface;
  const form = {kind: getNonFiniteKind(word), followsModal, isBounded};
  return markFallback(
    getGrammar(equivalent.lang).inflectNonFinite(equivalent, form),
    equivalent,
    grammar,
  );
}

/** Returns any of {negationPrefix, finite, negation, reflexive, main}. */
function conjugate({equivalent, surface}, form, grammar) {
  if (equivalent?.lang === grammar.lang) {
    return grammar.conjugate(equivalent, form);
  }
  const negation = form.isNegative
    ? {...grammar.negation, ...(form.hasNegativeWord && {negation: ''})}
    : {};
  if (!equivalent) return {...negation, main: surface};
  const {finite, main} = getGrammar(equivalent.lang).conjugate(equivalent, {
    ...form,
    isNegative: false,
    isInverted: false,
  });
  return {
    ...negation,
    finite: markFallback(joinWords(finite, main), equivalent, grammar),
  };
}

/** Only the chip that carries the negation shows it: "ei", "pole" or "-mata". */
function listVerbGlosses({negator, auxiliary, main}, form, grammar) {
  const isMainNegative = main.case === 'abessive';
  const isNegative = isMainNegative || (form.isNegative && !negator);
  const parts = conjugate(
    main,
    {...form, isInverted: false, hasNegativeWord: false, isNegative},
    grammar,
  );
  const addNegation = text =>
    joinWords(parts.negationPrefix, text, parts.negation);
  if (!auxiliary || !parts.main) {
    return [
      createSegment('', main, joinWords(addNegation(parts.finite), parts.main)),
    ];
  }
  const [auxiliaryGloss, mainGloss] = isMainNegative
    ? [parts.finite, joinWords(parts.negation, parts.main)]
    : [addNegation(parts.finite), parts.main];
  return [
    createSegment('', auxiliary, auxiliaryGloss),
    createSegment('', main, mainGloss),
  ];
}

/** Returns the segments of a verb group by slot name. */
export function renderVerbGroup(verb, form, grammar) {
  const {main, ...parts} = conjugate(verb.main, form, grammar);
  return {
    ...mapValues(parts, text => [createSegment(text)]),
    main: [createSegment(main), ...listVerbGlosses(verb, form, grammar)],
  };
}
