import {getConjugation} from 'english-verbs-helper';
import {getPersonIndex} from '../../../analysis/persons.js';
import {getOwnValue} from '../../../tables.js';
import {joinWords} from '../../rendering/segments.js';
import {splitFirstWord} from '../inflection.js';
import {loadVerbData} from './loadVerbData.cjs';

// Where a modal verb lacks a form, its paraphrase is conjugated.
const MODALS = {
  can: {
    present: 'can',
    past: 'could',
    conditional: 'could',
    paraphrase: 'be able to',
  },
  may: {present: 'may', conditional: 'should', paraphrase: 'be allowed to'},
  must: {present: 'must', conditional: 'should', paraphrase: 'have to'},
};

// Built on first use, to keep it out of the app's launch.
let verbData;

/** Inflects the first word of text: "look for" becomes "looked for". */
function inflectVerb(text, tense, personIndex = 0) {
  verbData ??= loadVerbData();
  const [verb, rest] = splitFirstWord(text);
  return joinWords(getConjugation(verbData, verb, tense, personIndex), rest);
}

export const toPresentParticiple = text =>
  inflectVerb(text, 'PARTICIPLE_PRESENT');
const toPastParticiple = text => inflectVerb(text, 'PARTICIPLE_PAST');
const paraphraseModal = text => getOwnValue(MODALS, text)?.paraphrase ?? text;

function findModalForm(text, {mood, tense, isPerfect, isNegative, isInverted}) {
  const modal = getOwnValue(MODALS, text);
  if (!modal || isPerfect) return undefined;
  if (mood === 'conditional') return modal.conditional;
  // "Do I have to?" and "one does not have to"; "must not" would forbid.
  return text === 'must' && (isNegative || isInverted)
    ? undefined
    : modal[tense];
}

/** Returns the bare infinitive with its auxiliaries: "have been built". */
function addAuxiliaries(text, {isPassive, isState, isProgressive, isPerfect}) {
  if (isProgressive) return `be ${toPresentParticiple(text)}`;
  if (isPassive || isState) {
    return text.startsWith('be ') ? text : `be ${toPastParticiple(text)}`;
  }
  return isPerfect ? `have ${toPastParticiple(text)}` : text;
}

function splitAuxiliary(text, form) {
  const {mood, tense, isNegative, isInverted, isPerfect} = form;
  const modalForm = findModalForm(text, form);
  if (modalForm) return {finite: modalForm};

  const infinitive = addAuxiliaries(paraphraseModal(text), form);
  if (mood === 'conditional') return {finite: 'would', main: infinitive};
  if (mood === 'imperative') {
    if (form.person === 1) return {finite: 'let us', main: infinitive};
    return {finite: isNegative ? 'do' : '', main: infinitive};
  }

  const inflectFinite = verb =>
    inflectVerb(
      verb,
      tense === 'past' ? 'PAST' : 'PRESENT',
      getPersonIndex(form),
    );
  const [first, rest] = splitFirstWord(infinitive);
  if (first === 'be' || isPerfect) {
    return {finite: inflectFinite(first), main: rest};
  }
  return isNegative || isInverted
    ? {finite: inflectFinite('do'), main: infinitive}
    : {main: inflectFinite(infinitive)};
}

/** finite is the auxiliary, which precedes "not" and the subject of a question. */
export function conjugateEnglishVerb({text}, form) {
  const isNegative = form.isNegative && !form.hasNegativeWord;
  // "kui ma teaksin" is "if I knew", not "if I would know".
  const unrealTense = form.isCondition &&
    form.mood === 'conditional' && {mood: 'indicative', tense: 'past'};
  return {
    ...splitAuxiliary(text, {...form, ...unrealTense, isNegative}),
    negation: isNegative ? 'not' : '',
  };
}

export function inflectEnglishNonFinite({text}, {kind, followsModal}) {
  const verb = paraphraseModal(text);
  if (kind === 'infinitive') return followsModal ? verb : `to ${verb}`;
  if (kind === 'pastParticiple') {
    return toPastParticiple(verb).replace(/^been /, '');
  }
  return joinWords(
    kind === 'negativeGerund' && 'without',
    toPresentParticiple(verb),
  );
}
