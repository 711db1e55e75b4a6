import {getPerson, getPersonalPronoun} from '../../analysis/persons.js';
import {isCoordinator, isCopula} from '../../analysis/readings.js';
import {isPersonalPronoun} from '../parsing/wordClasses.js';
import {getAgreement} from './renderNounPhrase.js';

function getSubjectFeatures(phrase, grammar) {
  const {gender, number} = getAgreement(phrase, grammar);
  // "каникулы" (holiday) is plural, whatever the Estonian number.
  const isPluralOnly = phrase.head.pos === 'noun' && gender === 'plural';
  return {
    person: getPerson(phrase.head),
    number: phrase.hasConjunct || isPluralOnly ? 'plural' : number,
    gender: isPersonalPronoun(phrase.head) ? 'masculine' : gender,
  };
}

const getPronounText = (features, grammar) =>
  grammar.pronouns[getPersonalPronoun(features)].split(' ')[0];

/** "Mees, kes tuli, on arst": a subject still without a verb comes first. */
function findEarlierSubject(clause) {
  const clauses = [];
  for (let other = clause.previous; other; other = other.previous) {
    if (other.subject) clauses.push(other);
  }
  return (clauses.find(({verb}) => !verb) ?? clauses[0])?.subject;
}

const IMPERSONAL_FEATURES = {person: 3, number: 'singular', gender: 'neuter'};

/** Estonian omits a subject that the verb ending or an earlier clause shows. */
function inferSubject(clause, grammar) {
  const {verb, type, words} = clause;
  if (verb.isImpersonal) {
    return {...IMPERSONAL_FEATURES, ...grammar.impersonalSubject};
  }

  const verbFeatures = {
    person: verb.person ?? 2,
    number: verb.number ?? 'singular',
    gender: 'masculine',
  };
  if (verb.mood === 'imperative') return verbFeatures;

  // "Ta tuli ja läks" (he came and went), "Ta ütles, et tuleb" (that he comes)
  const earlierSubject = findEarlierSubject(clause);
  const earlier = earlierSubject && getSubjectFeatures(earlierSubject, grammar);
  if (earlier && [null, earlier.person].includes(verb.person)) {
    const continuesClause =
      type === 'statement' && (verb.person === 3 || isCoordinator(words[0]));
    return {
      ...earlier,
      text: continuesClause ? '' : getPronounText(earlier, grammar),
    };
  }
  // "Sajab" (it rains), "Siit näeb merd" (from here one sees the sea)
  if (!verb.person || (verb.person === 3 && verb.number === 'singular')) {
    const isGeneric =
      verb.tense === 'present' &&
      !verb.isPerfect &&
      !isCopula(verb.main) &&
      clause.phrases.some(({relation}) => relation === 'object');
    return {
      ...IMPERSONAL_FEATURES,
      text: grammar.concepts[isGeneric ? 'genericSubject' : 'dummySubject'],
    };
  }
  return {...verbFeatures, text: getPronounText(verbFeatures, grammar)};
}

/**
 * Returns {person, number, gender, text} of the subject of clause. text is a
 * subject that the target language needs and the Estonian clause lacks.
 */
export function resolveSubject(clause, grammar) {
  const {subject, construction, verb} = clause;
  const fixedText = grammar.constructionPatterns[construction?.name]?.subject;
  if (subject)
    return {...getSubjectFeatures(subject, grammar), text: fixedText};
  if (!verb || construction?.experiencer) return IMPERSONAL_FEATURES;
  if (construction?.replacesSubject) {
    return {
      ...IMPERSONAL_FEATURES,
      text: fixedText ?? grammar.concepts.genericSubject,
    };
  }
  return inferSubject(clause, grammar);
}
