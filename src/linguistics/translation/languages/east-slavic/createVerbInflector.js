import {getPersonIndex} from '../../persons.js';
import {joinWords} from '../../rendering/segments.js';
import {getEntry} from '../../tables.js';
import {replaceEnding, splitFirstWord} from '../inflection.js';

const GENDER_COLUMNS = ['masculine', 'feminine', 'neuter', 'plural'];
const THIRD_PLURAL_COLUMN = 5;
const IMPERATIVE_COLUMN = 6;
const MIN_SHARED_STEM_LENGTH = 3;

const getGenderIndex = ({number, gender}) =>
  GENDER_COLUMNS.indexOf(number === 'plural' ? number : gender);

/**
 * Returns {conjugate, inflectNonFinite} for Russian or Ukrainian. Their verbs
 * work alike, and tables holds the endings and auxiliary words of one of them.
 * A verb that tables does not cover stays in the infinitive.
 */
export function createVerbInflector(tables) {
  const irregularImperfectives = Object.fromEntries(
    Object.entries(tables.irregularPerfectives).map(pair => pair.reverse()),
  );
  const removeReflexive = verb => verb.replace(/с[яь]$/, '');

  /** делать / сделать add a prefix, and получать / получить change a suffix. */
  function isAspectPair(imperfective, perfective) {
    if (getEntry(tables.irregularPerfectives, imperfective) === perfective)
      return true;
    if (imperfective === perfective || perfective.includes(' ')) return false;
    const [first, second] = [imperfective, perfective].map(removeReflexive);
    return (
      perfective.endsWith(imperfective) ||
      ((first === imperfective) === (second === perfective) &&
        first.startsWith(second.slice(0, MIN_SHARED_STEM_LENGTH)) &&
        /[ая]т[ьи]$/.test(first) &&
        (!/[ая]т[ьи]$/.test(second) || first.length > second.length))
    );
  }

  /** The dictionary lists the two aspects of a verb next to each other. */
  function chooseAspect({text, values}, isPerfective) {
    const index = values.indexOf(text);
    const neighbours = [values[index + 1], values[index - 1]].filter(Boolean);
    const imperfective =
      neighbours.find(value => isAspectPair(value, text)) ??
      getEntry(irregularImperfectives, text);
    if (imperfective) return isPerfective ? text : imperfective;
    if (!isPerfective) return text;
    return (
      getEntry(tables.irregularPerfectives, text) ??
      neighbours.find(value => isAspectPair(text, value)) ??
      text
    );
  }

  /** Applies inflectStem to the first word of text, without its reflexive -ся. */
  function inflectVerb(text, inflectStem) {
    const [verb, rest] = splitFirstWord(text);
    const stem = removeReflexive(verb);
    const form = inflectStem(stem);
    if (!form) return text;
    return joinWords(stem === verb ? form : tables.addReflexive(form), rest);
  }

  const toPresent = (verb, column) =>
    replaceEnding(verb, tables.present, column);
  const toPast = (text, form) =>
    inflectVerb(text, verb =>
      replaceEnding(verb, tables.past, getGenderIndex(form)),
    );

  function toImperative(verb, form) {
    if (form.person === 1) return toPresent(verb, getPersonIndex(form));
    const singular = toPresent(verb, IMPERATIVE_COLUMN);
    return singular && form.number === 'plural'
      ? tables.toPluralImperative(singular)
      : singular;
  }

  /** "должен" and "закрыт" are not verbs: "быть" carries their tense. */
  function addCopula(predicate, form) {
    const isPresent = form.tense === 'present' && form.mood !== 'conditional';
    return isPresent
      ? predicate
      : joinWords(toPast(tables.copula, form), predicate);
  }

  function inflectFinite(equivalent, form) {
    const predicative = getEntry(tables.predicatives, equivalent.text)?.split(
      ' ',
    );
    if (predicative)
      return addCopula(
        predicative[getGenderIndex(form)] ?? predicative[0],
        form,
      );
    if (form.isPassive) {
      const toParticiple = verb => {
        const stem = replaceEnding(verb, tables.passiveStems, 0);
        return stem && stem + tables.passiveEndings[getGenderIndex(form)];
      };
      return addCopula(
        inflectVerb(chooseAspect(equivalent, true), toParticiple),
        form,
      );
    }
    if (form.mood === 'imperative') {
      return inflectVerb(
        chooseAspect(equivalent, form.isBounded && !form.isNegative),
        verb => toImperative(verb, form),
      );
    }
    if (
      form.tense === 'past' ||
      form.isPerfect ||
      form.mood === 'conditional'
    ) {
      const isCompleted = form.isBounded || form.isPerfect;
      return toPast(
        isCompleted ? chooseAspect(equivalent, true) : equivalent.text,
        form,
      );
    }
    // The present tense has no copula: "Я врач" (I am a doctor).
    const text = chooseAspect(equivalent, false);
    const [verb, rest] = splitFirstWord(text);
    return verb === tables.copula
      ? rest
      : inflectVerb(text, stem => toPresent(stem, getPersonIndex(form)));
  }

  function conjugate(equivalent, form) {
    const {text} = equivalent;
    const isPresent =
      form.tense === 'present' &&
      form.mood !== 'conditional' &&
      !form.isPerfect;
    if (form.isExistential && isPresent) {
      return {
        finite: form.isNegative
          ? tables.existential.negative
          : tables.existential.affirmative,
      };
    }
    const negativeWord =
      form.isNegative && getEntry(tables.negativeWords, text);
    if (negativeWord) return {finite: addCopula(negativeWord, form)};
    return {
      negationPrefix: form.isNegative ? 'не' : '',
      finite: joinWords(
        inflectFinite(equivalent, form),
        form.mood === 'conditional' &&
          !form.isPurpose &&
          tables.conditionalParticle,
      ),
    };
  }

  function inflectNonFinite(equivalent, {kind, isBounded}) {
    if (kind === 'pastParticiple') {
      return inflectVerb(
        removeReflexive(chooseAspect(equivalent, true)),
        verb => {
          const stem = replaceEnding(verb, tables.passiveStems, 0);
          return stem && tables.toLongParticiple(stem);
        },
      );
    }
    const derive = tables.fromThirdPlural[kind];
    if (!derive)
      return isBounded ? chooseAspect(equivalent, true) : equivalent.text;
    return inflectVerb(chooseAspect(equivalent, false), verb => {
      const thirdPlural = toPresent(verb, THIRD_PLURAL_COLUMN);
      return thirdPlural && derive(thirdPlural);
    });
  }

  return {conjugate, inflectNonFinite};
}
