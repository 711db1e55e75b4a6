// Long lists are stored as arrays of tuples, which halves their size. A decode
// function throws on a value of another shape, and that value is a cache miss.

const encodeForm = ({code, value, ending = '', isQuestionable}) =>
  isQuestionable ? [code, value, ending, 1] : [code, value, ending];

function decodeForm([code, value, ending, isQuestionable]) {
  const form = {code, value: requireString(value)};
  if (ending) form.ending = ending;
  if (isQuestionable) form.isQuestionable = true;
  return form;
}

function encodeMeaningWord({wordId, value, homonymNr, lang, isMatch}) {
  return [wordId, value, homonymNr, lang, Number(isMatch)];
}

function decodeMeaningWord([wordId, value, homonymNr, lang, isMatch]) {
  requireString(value);
  return {wordId, value, homonymNr, lang, isMatch: Boolean(isMatch)};
}

function requireString(value) {
  if (typeof value === 'string') return value;
  throw new TypeError(`Expected a string, got ${typeof value}`);
}

function requireHeadwords(words) {
  words.forEach(word => requireString(word.lemma));
  return words;
}

const encodeForms = word => ({...word, forms: word.forms.map(encodeForm)});
const decodeForms = word => ({...word, forms: word.forms.map(decodeForm)});

function decodeParadigm(paradigm) {
  paradigm.recordings.forEach(recording => requireString(recording.url));
  return decodeForms(paradigm);
}

function decodeEntry(entry) {
  requireString(entry.lemma);
  if (entry.senses.every(sense => sense.translations))
    return decodeForms(entry);
  throw new TypeError(`A sense of wordId ${entry.wordId} has no translations`);
}

const DEFAULT_FORMAT = {
  version: 1,
  isEvictable: true,
  encode: value => value,
  decode: value => value,
};

// Increment a version when the shape or the meaning of that kind's value changes.
const FORMATS_BY_KIND = {
  entry: {version: 1, encode: encodeForms, decode: decodeEntry},
  paradigm: {version: 1, encode: encodeForms, decode: decodeParadigm},
  meanings: {
    version: 1,
    encode: meanings =>
      meanings.map(({meaningId, words}) => [
        meaningId,
        words.map(encodeMeaningWord),
      ]),
    decode: tuples =>
      tuples.map(([meaningId, words]) => ({
        meaningId,
        words: words.map(decodeMeaningWord),
      })),
  },
  words: {version: 1, decode: requireHeadwords},
  form: {version: 1, decode: requireHeadwords},
  sentence: {version: 1},
  level: {
    version: 1,
    isEvictable: false,
    encode: rows => rows.map(({wordId, lemma, pos}) => [wordId, lemma, pos]),
    decode: tuples =>
      tuples.map(([wordId, lemma, pos]) => ({
        wordId,
        lemma: requireString(lemma),
        pos,
      })),
  },
  formIndex: {version: 1, isEvictable: false, decode: requireHeadwords},
  translationIndex: {version: 1, isEvictable: false, decode: requireHeadwords},
};

export const CACHE_KINDS = Object.keys(FORMATS_BY_KIND);

/** Returns {version, isEvictable, encode, decode} for a kind of cached value. */
export function getCacheFormat(kind) {
  return {...DEFAULT_FORMAT, ...FORMATS_BY_KIND[kind]};
}

/** Returns the stored text of record, {value, storedAt}. */
export function serializeRecord(kind, {value, storedAt}) {
  const {version, encode} = getCacheFormat(kind);
  return JSON.stringify({version, storedAt, value: encode(value)});
}

/** Returns the record in text, or null if text is corrupt or of another version. */
export function parseRecord(kind, text) {
  const format = getCacheFormat(kind);
  try {
    const {version, storedAt, value} = JSON.parse(text);
    if (version !== format.version || !Number.isFinite(storedAt)) return null;
    return value ? {value: format.decode(value), storedAt} : null;
  } catch {
    return null;
  }
}
