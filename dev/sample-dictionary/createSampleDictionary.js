import {createWordId} from './createWordId.js';
import {deriveParadigms, MISSING_FORM_VALUE} from './deriveParadigms.js';
import {ENTRY_TEXTS} from './entries/index.js';
import {parseEntries} from './parseEntries.js';

/** Indexes the sample. An entry in extraEntries replaces one with the same headword. */
export function createSampleDictionary(extraEntries = '') {
  const entriesById = new Map(
    [...ENTRY_TEXTS, extraEntries].flatMap(parseEntries).map(entry => {
      const wordId = createWordId(entry);
      return [wordId, {...entry, wordId}];
    }),
  );
  const entries = [...entriesById.values()];
  let entriesByForm;

  function getEntry({lemma, homonymNr = 1}) {
    const entry = entriesById.get(createWordId({lemma, homonymNr}));
    if (!entry) {
      throw new Error(
        `No sample entry has lemma "${lemma}" and homonymNr ${homonymNr}.`,
      );
    }
    return entry;
  }

  const getParadigms = entry => deriveParadigms(entry, getEntry);

  function buildFormIndex() {
    const index = new Map();
    for (const entry of entries) {
      const forms = getParadigms(entry).flatMap(paradigm => paradigm.forms);
      for (const value of new Set(forms.map(form => form.value))) {
        index.set(value, [...(index.get(value) ?? []), entry]);
      }
    }
    index.delete(MISSING_FORM_VALUE);
    return index;
  }

  return {
    entries,
    getEntry,
    getParadigms,
    findById: wordId => entriesById.get(wordId) ?? null,
    findByForm(value) {
      entriesByForm ??= buildFormIndex();
      return entriesByForm.get(value) ?? [];
    },
  };
}

let sharedDictionary;

/** Returns the sample without extra entries, parsed on the first call. */
export function getSampleDictionary() {
  sharedDictionary ??= createSampleDictionary();
  return sharedDictionary;
}
