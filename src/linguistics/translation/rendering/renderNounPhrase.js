import {isName, isVerb} from '../../analysis/readings.js';
import {getOwnValue} from '../../tables.js';
import {isPlural} from '../parsing/phrases.js';
import {
  hasLemma,
  isAnimate,
  isDestinationAdposition,
} from '../parsing/wordClasses.js';
import {parseMarking} from '../vocabulary/relations.js';
import {renderNonFiniteVerb} from './renderVerb.js';
import {renderWord} from './renderWord.js';
import {createSegment, joinWords} from './segments.js';

/** Returns the features that words agreeing with phrase take. */
export function getAgreement(phrase, grammar) {
  const noun = phrase.head.antecedent ?? phrase.head;
  const isAnimateHead = isName(noun)
    ? !['illative', 'inessive', 'elative'].includes(phrase.case)
    : isAnimate(noun);
  return {
    case: 'nominative',
    number:
      isPlural(phrase) || noun.number === 'plural' ? 'plural' : 'singular',
    gender: grammar.getGender(noun.equivalent?.text ?? ''),
    isAnimate: isAnimateHead,
  };
}

/** Returns [preposition, case] in the target language. */
function getMarking({adposition, relation}, {grammar, verbRelations}) {
  if (!adposition) {
    return parseMarking(
      verbRelations?.[relation] ?? grammar.relations[relation ?? 'adverbial'],
    );
  }
  const text = renderWord(adposition, grammar);
  // "eest" (for) and "kell" (at a time) take the case of a destination.
  const isDirectional =
    isDestinationAdposition(adposition) || hasLemma(adposition, 'eest', 'kell');
  return [text, grammar.getPrepositionCase(text, isDirectional)];
}

function renderPronoun({head}, agreement, {grammar, subjectPronoun}) {
  const reflexive = grammar.reflexives[subjectPronoun];
  if (head.lemma === 'ise' && reflexive) return reflexive;
  const forms = getOwnValue(
    grammar.pronouns,
    head.concept ?? head.lemma,
  )?.split(' ');
  return forms?.at(grammar.pronounCases.indexOf(agreement.case));
}

function renderModifier(word, agreement, grammar) {
  const text = isVerb(word)
    ? renderNonFiniteVerb(word, grammar)
    : getOwnValue(grammar.determiners, word.lemma);
  return text
    ? grammar.inflectModifier(text, agreement)
    : renderWord(word, grammar, agreement);
}

const renderModifiers = (words, agreement, grammar) =>
  words.map(word =>
    createSegment(renderModifier(word, agreement, grammar), word),
  );

/** "minu" is "my". "oma" (own) refers to the subject of the clause. */
function findPossessive({head}, {grammar, subjectPronoun}) {
  if (hasLemma(head, 'oma', 'ise')) {
    return grammar.possessives.oma || grammar.possessives[subjectPronoun];
  }
  return getOwnValue(grammar.possessives, head.lemma);
}

/** Returns the segments of the possessor, as those before and after the head. */
function renderPossessor({possessor}, agreement, context) {
  if (!possessor) return {};
  const {grammar} = context;
  const possessive = findPossessive(possessor, context);
  if (possessive) {
    const text = grammar.inflectModifier(possessive, agreement);
    return {determiner: [createSegment(text, possessor.head)]};
  }
  const style = grammar.getPossessorStyle(possessor);
  const relation = style === 'complement' ? 'of' : 'adverbial';
  const segments = renderNounPhrase(
    {...possessor, relation, possessorStyle: style},
    context,
  );
  return {[style]: segments};
}

function renderHead(phrase, agreement, preposition, context) {
  const {grammar} = context;
  const text =
    renderPronoun(phrase, agreement, context) ??
    renderWord(phrase.head, grammar, agreement);
  if (phrase.possessorStyle === 'determiner') {
    return grammar.markPossessor(text);
  }
  return preposition && phrase.head.pos === 'pronoun'
    ? grammar.adaptPronounToPreposition(text)
    : text;
}

function renderParticiple({participle}, agreement, context) {
  if (!participle) return [];
  return [
    ...renderModifiers([participle.word], agreement, context.grammar),
    ...renderNounPhrase(participle.complement, {
      ...context,
      verbRelations: undefined,
    }),
  ];
}

/**
 * Returns the segments of a nominal phrase. The chip of the head also shows
 * what its case ending means: "poodi" is "to the shop".
 */
export function renderNounPhrase(phrase, context) {
  const {grammar, clause} = context;
  const {head, modifiers, quantifiers, adposition} = phrase;
  const [preposition, targetCase] = getMarking(phrase, context);
  const agreement = {
    ...(phrase.agreement ?? getAgreement(phrase, grammar)),
    case: targetCase,
  };
  const headAgreement =
    quantifiers.length > 0
      ? grammar.applyQuantifier(agreement, quantifiers.at(-1).lemma)
      : agreement;

  const article = grammar.chooseArticle(phrase, clause);
  const headText = renderHead(phrase, headAgreement, preposition, context);
  const headGloss =
    preposition && headText && !adposition
      ? joinWords(preposition, article, headText)
      : headText;
  const {
    determiner = [],
    attribute = [],
    complement = [],
  } = renderPossessor(phrase, headAgreement, context);
  // "kõik" (all) precedes a possessive: "all my things".
  const first = modifiers.filter(word => hasLemma(word, 'kõik'));
  const last = grammar.listPostposedModifiers(modifiers);
  const middle = modifiers.filter(
    word => !first.includes(word) && !last.includes(word),
  );

  const segments = [
    createSegment(article),
    ...renderModifiers(first, headAgreement, grammar),
    ...determiner,
    ...renderModifiers(
      quantifiers,
      {...agreement, number: 'singular', isAnimate: false},
      grammar,
    ),
    ...renderModifiers(middle, headAgreement, grammar),
    ...attribute,
    createSegment(headText, head, headGloss),
    ...renderModifiers(last, headAgreement, grammar),
    ...complement,
    ...renderParticiple(phrase, agreement, context),
  ];
  const marker = createSegment(preposition, adposition);
  return grammar.postpositions.includes(preposition)
    ? [...segments, marker]
    : [marker, ...segments];
}
