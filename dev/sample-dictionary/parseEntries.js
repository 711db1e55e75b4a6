import {TRANSLATION_LANGUAGES} from '../../src/linguistics/languages.js';

const MISSING_VALUE = '-';

const splitList = (text, separator) =>
  text.split(separator).map(item => item.trim());

const splitOptionalList = (text, separator) =>
  text === MISSING_VALUE ? [] : splitList(text, separator);

function parseSense(text) {
  const columns = splitList(text, '|');
  const translations = Object.fromEntries(
    TRANSLATION_LANGUAGES.map((lang, index) => [
      lang,
      splitOptionalList(columns[index] ?? MISSING_VALUE, ','),
    ]),
  );
  return {translations, examples: [], governments: [], registers: []};
}

function parseIrregularForms(text) {
  return Object.fromEntries(
    splitList(text, ',').map(item => {
      const [code, values] = item.split(' ');
      return [code, splitOptionalList(values, '/')];
    }),
  );
}

// A field applies to the entry, to its last paradigm or to its last sense.
const FIELD_READERS = {
  type: (entry, text) => {
    entry.typeCodes = splitList(text, ',');
  },
  conjugation: (entry, text) => {
    const [complement, verbHeadword] = splitList(text, '+');
    entry.conjugation = {complement, verb: parseHeadword(verbHeadword)};
  },
  forms: (entry, text) => {
    entry.paradigms.push({
      principalParts: splitList(text, ',').map(part =>
        splitOptionalList(part, '/'),
      ),
      irregularForms: {},
    });
  },
  irregular: (entry, text) => {
    const {irregularForms} = entry.paradigms.at(-1);
    Object.assign(irregularForms, parseIrregularForms(text));
  },
  sense: (entry, text) => {
    entry.senses.push(parseSense(text));
  },
  definition: (entry, text) => {
    entry.senses.at(-1).definition = text;
  },
  example: (entry, text) => {
    const [et, ru] = splitList(text, '|');
    entry.senses.at(-1).examples.push({et, ru});
  },
  government: (entry, text) => {
    entry.senses.at(-1).governments = splitList(text, ',');
  },
  register: (entry, text) => {
    entry.senses.at(-1).registers = splitList(text, ',');
  },
  picture: (entry, text) => {
    entry.senses.at(-1).emoji = text;
  },
};

/** Parses "tee 2" or "maja"; the homonym number defaults to 1. */
function parseHeadword(text) {
  const [, lemma, homonymNr = 1] = text.match(/^(.+?)(?: (\d))?$/);
  return {lemma, homonymNr: Number(homonymNr)};
}

function parseEntry(block) {
  const [header, ...fieldLines] = splitList(block, '\n');
  const [headword, pos, cefr = null] = splitList(header, '|');
  const entry = {
    ...parseHeadword(headword),
    posList: splitOptionalList(pos ?? MISSING_VALUE, ','),
    cefr,
    typeCodes: [],
    paradigms: [],
    senses: [],
  };
  for (const line of fieldLines) {
    const [, fieldName, text] = line.match(/^(\w+): (.+)$/) ?? [];
    const readField = FIELD_READERS[fieldName];
    if (!readField) {
      throw new Error(`Unknown field in sample entry "${headword}": ${line}`);
    }
    readField(entry, text);
  }
  return entry;
}

/** Parses entries separated by blank lines. docs/development.md describes the format. */
export function parseEntries(text) {
  return splitList(text, /\n\s*\n/)
    .filter(block => block !== '')
    .map(parseEntry);
}
