import {parseArgs} from 'node:util';
import {TRANSLATION_LANGUAGES} from '../../src/linguistics/languages.js';

function parseRequestRate(text) {
  if (text === undefined) return undefined;
  if (/^[1-9]\d*$/.test(text)) return Number(text);
  throw new Error(
    `--max-requests-per-second must be a positive integer, got "${text}"`,
  );
}

/** Parses the options of analyze-sentences and search-words, or throws. */
export function parseLineOptions(args) {
  const {values} = parseArgs({
    args,
    options: {
      language: {type: 'string', default: 'en'},
      'max-requests-per-second': {type: 'string'},
      'cold-cache': {type: 'boolean', default: false},
    },
  });
  if (!TRANSLATION_LANGUAGES.includes(values.language)) {
    throw new Error(
      `--language must be one of ${TRANSLATION_LANGUAGES.join(', ')}, got "${values.language}"`,
    );
  }
  return {
    lang: values.language,
    maxRequestsPerSecond: parseRequestRate(values['max-requests-per-second']),
    isColdCache: values['cold-cache'],
  };
}
