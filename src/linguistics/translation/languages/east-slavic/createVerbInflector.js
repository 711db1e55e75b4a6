import {getPersonIndex} from '../../../analysis/persons.js';
import {getOwnValue} from '../../../tables.js';
import {joinWords} from '../../rendering/segments.js';
import {replaceEnding, splitFirstWord} from '../inflection.js';
import {findAspects, removeReflexive} from './findAspects.js';
import {getGenderIndex} from './nominals.js';

const THIRD_PLURAL_COLUMN = 5;
const IMPERATIVE_COLUMN = 6;

/**
 * Returns {conjugate, inflectNonFinite} for Russian or Ukrainian. Their verbs
 * work alike, and tables holds the endings and auxiliary words of one of them.
 * A verb that tables does not cover stays in the infinitive.
 */
export function createVerbInflector(tables) {
  const getAspects = equivalent => findAspects(equivalent, tables);

  function chooseAspect(equivalent, {isBounded, isPerfect, isNegative, mood}) {
    const {imperfective, perfective, neutral} = getAspects(equivalent);
    // "не делай" (do not do), "не видел" (has not seen)
    if (isNegative && (isPerfect || mood === 'imperative')) return imperfective;
    return isBounded || isPerfect ? perfective : neutral;
  }

  /** Applies inflectStem to the first word of text, without its reflexive -ся. */
  function inflectVerb(text, inflectStem) {
    const [verb, rest] = splitFirstWord(text);
    const stem = removeReflexive(verb);
    const form = inflectStem(stem);
    if (!form) return text;
    return joinWords(stem === verb ? form : tables.addReflexive(form), rest);
  }

  function getForm(verb, rows, column) {
    const form = replaceEnding(verb, rows, column);
    return form && tables.applyStress(form);
  }

  const toPresent = (verb, column) => getForm(verb, tables.present, column);
  const toPast = (text, form) =>
    inflectVerb(text, verb => getForm(verb, tables.past, getGenderIndex(form)));

  function toImperative(verb, form) {
    if (form.person === 1) return toPresent(verb, getPersonIndex(form));
    const singular = toPresent(verb, IMPERATIVE_COLUMN);
    return singular && form.number === 'plural'
      ? tables.toPluralImperative(singular)
      : singular;
  }

  /** Only a perfective has this participle: "закрыт" from "закрыть". */
  function toPassiveParticiple(equivalent, addEnding) {
    const {imperfective, perfective} = getAspects(equivalent);
    if (imperfective === perfective) return undefined;
    const stem = replaceEnding(perfective, tables.passiveStems, 0);
    return stem && addEnding(stem);
  }

  /** Without a participle the passive is reflexive: "запрещается". */
  function toPassive(equivalent, form) {
    const participle = toPassiveParticiple(
      equivalent,
      stem => stem + tables.passiveEndings[getGenderIndex(form)],
    );
    if (participle) return addCopula(participle, form);
    const text = equivalent.text.replace(/^(\S+т[ьи])( |$)/, '$1ся$2');
    return inflectFinite({text, values: [text]}, {...form, isPassive: false});
  }

  /** "должен" and "закрыт" are not verbs: "быть" carries their tense. */
  function addCopula(predicate, form) {
    const isPresent = form.tense === 'present' && form.mood !== 'conditional';
    return isPresent
      ? predicate
      : joinWords(toPast(tables.copula, form), predicate);
  }

  function inflectFinite(equivalent, form) {
    const predicative = getOwnValue(
      tables.predicatives,
      equivalent.text,
    )?.split(' ');
    if (predicative) {
      return addCopula(
        predicative[getGenderIndex(form)] ?? predicative[0],
        form,
      );
    }
    if (form.isPassive) return toPassive(equivalent, form);
    if (form.mood === 'imperative') {
      return inflectVerb(chooseAspect(equivalent, form), verb =>
        toImperative(verb, form),
      );
    }
    if (
      form.tense === 'past' ||
      form.isPerfect ||
      form.mood === 'conditional'
    ) {
      return toPast(chooseAspect(equivalent, form), form);
    }
    // The present tense has no copula: "Я врач" (I am a doctor).
    const text = getAspects(equivalent).imperfective;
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
      form.isNegative && getOwnValue(tables.negativeWords, text);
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
      return (
        toPassiveParticiple(equivalent, tables.toLongParticiple) ??
        equivalent.text
      );
    }
    const derive = {
      gerund: tables.toGerund,
      negativeGerund: thirdPlural => `не ${tables.toGerund(thirdPlural)}`,
      presentParticiple: tables.toPresentParticiple,
    }[kind];
    if (!derive) return chooseAspect(equivalent, {isBounded});
    return inflectVerb(getAspects(equivalent).imperfective, verb => {
      const thirdPlural = toPresent(verb, THIRD_PLURAL_COLUMN);
      return thirdPlural && derive(thirdPlural);
    });
  }

  return {conjugate, inflectNonFinite};
}
