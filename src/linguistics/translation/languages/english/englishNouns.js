import pluralize from 'pluralize';
import {isCapitalized} from '../../../analysis/letterCase.js';
import {isTimeUnit} from '../../../analysis/nounClasses.js';
import {isName} from '../../../analysis/readings.js';
import {createWordSet, splitWords} from '../../../tables.js';
import {isPlural} from '../../parsing/phrases.js';
import {isAnimate} from '../../parsing/wordClasses.js';

// Nouns that take no "a" in everyday use, although pluralize has their plural.
const MASS_NOUNS = createWordSet(`
  time money water food bread cheese meat milk coffee tea juice wine beer sugar salt
  soup porridge help work love luck happiness weather air snow ice electricity peace
  pain fun sleep space permission trouble breakfast lunch dinner`);

// "to school", "at work", "after lunch", "mother said"
const NOUNS_WITHOUT_THE = createWordSet(
  'school work home bed breakfast lunch dinner mother father grandmother grandfather',
);

// "per month", "by bus", "a glass of water"
const RELATIONS_WITHOUT_ARTICLE = ['per', 'means', 'measured'];
const INDEFINITE_RELATIONS = splitWords(
  'object predicate result as without with adverbial forPeriod',
);

const UNIQUE_MODIFIER =
  /^(most|best|worst|first|last|next|only|same|whole|right|wrong|\w{3,}est)$/;

const isMassNoun = noun =>
  MASS_NOUNS.has(noun) || (pluralize.isPlural(noun) && !noun.endsWith('ss'));

/** "the brother's car", "the school hall" or "the door of the old house". */
export function getEnglishPossessorStyle(possessor) {
  const {head, modifiers, quantifiers} = possessor;
  if (isAnimate(head) || isName(head)) return 'determiner';
  const isBare =
    modifiers.length + quantifiers.length === 0 && !possessor.possessor;
  return isBare &&
    head.pos === 'noun' &&
    !isPlural(possessor) &&
    !isTimeUnit(head)
    ? 'attribute'
    : 'complement';
}

const hasDeterminer = ({modifiers, quantifiers, possessor}) =>
  quantifiers.length > 0 ||
  modifiers.some(({pos}) => pos === 'pronoun') ||
  (possessor &&
    (possessor.head.pos === 'pronoun' ||
      getEnglishPossessorStyle(possessor) === 'determiner'));

const takesNoArticle = (phrase, noun) =>
  phrase.head.pos !== 'noun' ||
  Boolean(phrase.head.concept) ||
  /^\p{Lu}\S*$/u.test(noun) ||
  phrase.possessorStyle === 'attribute' ||
  RELATIONS_WITHOUT_ARTICLE.includes(phrase.relation) ||
  // "parkimine" (parking) names an activity.
  (phrase.head.lemma.endsWith('mine') && noun.endsWith('ing')) ||
  hasDeterminer(phrase);

/** A command is about something at hand: "Close the window". */
const isObjectOfCommand = ({relation}, {verb, phrases}) =>
  relation === 'object' &&
  verb?.mood === 'imperative' &&
  !phrases.some(other => other.relation === 'indirectObject');

/** New information follows the verb: an object, a predicate, what "there is". */
const isNewInformation = (phrase, clause) =>
  !phrase.possessorStyle &&
  !isObjectOfCommand(phrase, clause) &&
  (INDEFINITE_RELATIONS.includes(phrase.relation) ||
    phrase.head === clause.construction?.theme?.head);

/** Estonian has no articles, so the role of phrase in clause decides. */
export function chooseEnglishArticle(phrase, clause) {
  const noun = phrase.head.equivalent?.text;
  const isHeading =
    !clause.contentVerb &&
    !phrase.head.hasRelativeClause &&
    ['subject', 'object'].includes(phrase.relation);
  if (!noun || isHeading || takesNoArticle(phrase, noun)) return '';
  const isUnique = phrase.modifiers.some(
    ({pos, equivalent}) =>
      pos === 'ordinal' || UNIQUE_MODIFIER.test(equivalent?.text),
  );
  if (isUnique) return 'the';
  if (isNewInformation(phrase, clause)) {
    if (!isPlural(phrase) && !isMassNoun(noun)) return 'a';
    // "there is not any milk"
    return clause.construction?.name === 'exist' && clause.verb.isNegative
      ? 'any'
      : '';
  }
  return NOUNS_WITHOUT_THE.has(noun) && phrase.modifiers.length === 0
    ? ''
    : 'the';
}

/** pluralize would turn "ATM" and "German" into "ATMS" and "Germen". */
function toPlural(noun) {
  if (!isCapitalized(noun)) return pluralize.plural(noun);
  return /(s|[cs]h|ese)$/i.test(noun) ? noun : `${noun}s`;
}

/** Pluralizes the head of text: "places of work", "bus stops". */
export function inflectEnglishNoun(text, {number}) {
  if (number !== 'plural') return text;
  const [head, ...complements] = text.split(' of ');
  return [head.replace(/\S+$/, toPlural), ...complements].join(' of ');
}
