import {isAdjective, isCopula, isVerb} from '../../analysis/readings.js';
import {requiresObject} from '../../analysis/verbClasses.js';
import {chooseRelation} from './chooseRelation.js';
import {isNeedWord} from './findConstruction.js';
import {hasCase} from './phrases.js';
import {
  hasLemma,
  isPersonalPronoun,
  isQuestionWord,
  joinsConjuncts,
} from './wordClasses.js';

/** "Teda ei ole kodus" (He is not at home), "Tundi ei toimu" (No lesson takes place). */
const isPartitiveSubject = (phrase, verb) =>
  verb?.isNegative &&
  (isCopula(verb.main)
    ? isPersonalPronoun(phrase.head)
    : hasLemma(verb.main, 'toimuma', 'juhtuma')) &&
  hasCase(phrase, 'partitive');

/** In "Mees, kes tuli, on arst" the subject of "on" (is) is "Mees" (the man). */
const resumesAfterRelativeClause = ({previous, words}) =>
  isVerb(words[0]) &&
  Boolean(previous?.words[0].antecedent) &&
  !previous.previous.verb;

/**
 * In "võttis jalad selga" (took legs on the back) "jalad" is not the subject:
 * the verb is singular, and the noun continues the verb's idiom.
 */
const canBeSubject = (word, verb) =>
  !(verb.number === 'singular' && word.number === 'plural') &&
  !(
    word.isInExpression &&
    verb.main.isInExpression &&
    word.index > verb.main.index
  );

function findSubject(clause) {
  const {verb, phrases} = clause;
  const candidates = phrases.filter(
    phrase =>
      (hasCase(phrase, 'nominative') || isPartitiveSubject(phrase, verb)) &&
      !isAdjective(phrase.head) &&
      !['adverbial', 'label'].includes(chooseRelation(phrase, clause)),
  );
  if (!verb) return clause.contentVerb ? undefined : candidates[0];
  if (verb.isImpersonal || resumesAfterRelativeClause(clause)) return undefined;
  const pronoun = candidates.find(({head}) => isPersonalPronoun(head));
  // The object of "Võta raamat" (Take the book) is also nominative.
  if ([1, 2].includes(verb.person) || verb.mood === 'imperative')
    return pronoun;
  const [first, second] = candidates;
  if (!isCopula(verb.main)) {
    return pronoun ?? candidates.find(({head}) => canBeSubject(head, verb));
  }
  // In "Mis su nimi on?" (What is your name?) the subject is "nimi".
  return second && isQuestionWord(first.head) && !first.head.concept
    ? second
    : first;
}

/**
 * In "viis lapse kooli" (took the child to school) the genitive is the object,
 * not the owner of the school, because the verb has no other object.
 */
function detachGenitiveObject({contentVerb, phrases}) {
  if (!contentVerb || !requiresObject(contentVerb)) return;
  if (phrases.some(({relation}) => relation === 'object')) return;
  const index = phrases.findIndex(
    ({possessor, relation}) =>
      relation !== 'subject' &&
      possessor &&
      !isPersonalPronoun(possessor.head) &&
      !hasLemma(possessor.head, 'oma'),
  );
  if (index < 0) return;
  const object = {...phrases[index].possessor, relation: 'object'};
  phrases[index].possessor = null;
  phrases.splice(index, 0, object);
}

/** "ema ja isa" (mother and father): the second phrase follows the first. */
function linkConjuncts(phrases) {
  phrases.forEach((phrase, index) => {
    const [first, conjunction] = [phrases[index - 2], phrases[index - 1]];
    if (
      first?.relation &&
      first.case === phrase.case &&
      !phrase.adposition &&
      joinsConjuncts(conjunction.head)
    ) {
      phrase.relation = first.relation;
      phrase.firstConjunct = first;
      first.hasConjunct = true;
    }
  });
}

function applyConstruction({construction, verb, words}, grammar) {
  const {name, experiencer, theme} = construction;
  const pattern = grammar.constructionPatterns[name] ?? {};
  if (experiencer) experiencer.relation = pattern.experiencer ?? 'subject';
  if (theme) {
    theme.relation =
      (verb.isNegative && pattern.negatedTheme) ||
      (pattern.theme ?? (name === 'precipitate' ? 'subject' : 'object'));
  }
  const needWord = name === 'need' && words.find(isNeedWord);
  if (needWord) needWord.concept = 'omitted';
}

/** "Maja ehitati" has no subject. English says "The house was built". */
function promoteObjectToSubject({verb, phrases, contentVerb}) {
  const object = phrases.find(({relation}) => relation === 'object');
  if (!object || contentVerb !== verb.main) return;
  object.relation = 'subject';
  Object.assign(verb, {isImpersonal: false, isPassive: true});
}

/** Sets relation on each nominal phrase of clause that has no adposition. */
export function assignRelations(clause, grammar) {
  if (clause.construction?.replacesSubject) {
    applyConstruction(clause, grammar);
  } else {
    const subject = findSubject(clause);
    if (subject) subject.relation = 'subject';
  }
  const complements = clause.phrases.flatMap(
    ({participle}) => participle?.complement ?? [],
  );
  for (const phrase of [...clause.phrases, ...complements]) {
    if (phrase.isNominal && !phrase.adposition) {
      phrase.relation ??= chooseRelation(phrase, clause);
    }
  }
  detachGenitiveObject(clause);
  if (clause.verb?.isImpersonal && grammar.prefersPassive) {
    promoteObjectToSubject(clause);
  }
  linkConjuncts(clause.phrases);
}
