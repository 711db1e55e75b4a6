import {buildGlosses} from '../../linguistics/glosses.js';
import {ESTONIAN} from '../../linguistics/languages.js';

const EMPTY_SENSE = {
  pos: null,
  translations: {},
  nearSynonyms: {},
  definition: null,
  governments: [],
  registers: [],
  examples: [],
};

function convertGlossesToSenses(glosses) {
  const {[ESTONIAN]: definition = null, ...glossesByLang} = glosses;
  const translations = Object.entries(glossesByLang).map(([lang, gloss]) => [
    lang,
    [gloss],
  ]);
  return definition || translations.length > 0
    ? [{translations: Object.fromEntries(translations), definition}]
    : [];
}

/**
 * Returns the word to display, with every field present. Each field comes from
 * the most complete source that has it: the full entry, the cached senses and
 * paradigm, or knownWord, which is what the opening screen passed.
 */
export function mergeWordData({wordId, knownWord, cachedParts, entry}) {
  const sources = [entry, cachedParts, knownWord].filter(Boolean);
  const findValue = field =>
    sources.map(source => source[field]).find(Boolean) ?? null;
  const findList = field =>
    sources.map(source => source[field]).find(list => list?.length);

  const senses = findList('senses');
  const glosses = entry?.senses.length
    ? entry.glosses
    : {...knownWord.glosses, ...buildGlosses(senses ?? [])};

  return {
    wordId,
    lemma: findValue('lemma'),
    homonymNr: findValue('homonymNr'),
    // One entry covers every use of "üle"; the sentence shows which one applies.
    pos: knownWord.source === 'functionWord' ? knownWord.pos : findValue('pos'),
    cefr: findValue('cefr'),
    wordClass: findValue('wordClass'),
    audioUrl: findValue('audioUrl'),
    imageUrl: findValue('imageUrl'),
    forms: findList('forms') ?? [],
    examples: findList('examples') ?? [],
    glosses,
    senses: (senses ?? convertGlossesToSenses(glosses)).map(sense => ({
      ...EMPTY_SENSE,
      ...sense,
    })),
  };
}
