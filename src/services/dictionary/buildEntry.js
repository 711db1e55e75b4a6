import {buildGlosses} from '../../linguistics/glosses.js';
import {ESTONIAN, TRANSLATION_LANGUAGES} from '../../linguistics/languages.js';

const STRESS_MARK = /\u0301/g;

/** Returns the translations of senses by language, without stress marks or repeats. */
export function mergeTranslations(senses) {
  const translations = {};
  for (const lang of TRANSLATION_LANGUAGES) {
    const values = senses
      .flatMap(sense => sense.translations[lang] ?? [])
      .map(value => value.replace(STRESS_MARK, ''));
    if (values.length > 0) translations[lang] = [...new Set(values)];
  }
  return translations;
}

/** Returns the senses of word details in the shape of extractSenses. */
export function toLightSenses(details) {
  return details.senses.map(sense => ({
    meaningId: sense.meaningId,
    translations: mergeTranslations([sense]),
  }));
}

/** Returns the glosses of word details, with the definition if English is missing. */
export function buildEntryGlosses(details) {
  const glosses = buildGlosses(toLightSenses(details));
  const definition = details.senses.find(sense => sense.definition)?.definition;
  if (definition && !glosses.en) glosses[ESTONIAN] = definition;
  return glosses;
}

/** Returns the URL of the recording of lemma, or of the first one if lemma is unknown. */
export function selectAudioUrl(recordings, lemma) {
  return recordings.find(({value}) => !lemma || value === lemma)?.url ?? null;
}

// Only paradigm/details says which forms exist and which are questionable.
function mergeForms(detailForms, paradigmForms) {
  if (paradigmForms.length === 0) return detailForms;
  return paradigmForms.map(form => ({
    ...detailForms.find(
      ({code, value}) => code === form.code && value === form.value,
    ),
    ...form,
  }));
}

/** Combines word details with the word's paradigm and level row, both optional. */
export function buildEntry(details, paradigm, levelWord) {
  return {
    ...details,
    // The level lists take precedence, so that a row and its entry agree.
    cefr: levelWord?.cefr ?? details.cefr,
    pos: details.pos ?? levelWord?.pos ?? null,
    wordClass: details.wordClass ?? paradigm?.wordClass ?? null,
    forms: mergeForms(details.forms, paradigm?.forms ?? []),
    audioUrl: selectAudioUrl(paradigm?.recordings ?? [], details.lemma),
    translations: mergeTranslations(details.senses),
    glosses: buildEntryGlosses(details),
  };
}
