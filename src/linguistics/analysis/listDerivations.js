import {declineNominal} from '../function-words/declineNominal.js';

/**
 * Productive suffixes, declined like a word. Replacing the suffix with
 * baseEnding gives the form baseCode of the word that it is derived from.
 */
const SUFFIXES = [
  // lugema (read) -> lugemine (reading)
  ['mine mise mist', 'mised miste misi', 'noun', 'Sup', 'ma'],
  // lugema (read) -> lugeja (reader)
  ['ja ja jat', 'jad jate jaid', 'noun', 'Sup', 'ma'],
  // lugema (read) -> lugev (reading), loetav (being read)
  ['v va vat', 'vad vate vaid', 'adjective', 'PtsPrPs', 'v'],
  ['v va vat', 'vad vate vaid', 'adjective', 'PtsPrIps', 'v'],
  // nakatunud (infected) -> nakatunu (an infected person)
  ['nu nu nut', 'nud nute nuid', 'noun', 'PtsPtPs', 'nud'],
  // kass (cat) -> kassike (little cat)
  ['ke kese kest', 'kesed keste kesi', 'noun', 'SgG', ''],
  // sõber (friend) -> sõbralik (friendly)
  ['lik liku likku', 'likud like likke', 'adjective', 'SgG', ''],
  // triip (stripe) -> triibuline (striped)
  ['line lise list', 'lised liste lisi', 'adjective', 'SgG', ''],
  // kodu (home) -> kodutu (homeless)
  ['tu tu tut', 'tud tute tuid', 'adjective', 'SgG', ''],
  // sõbralik (friendly) -> sõbralikkus (friendliness)
  ['likkus likkuse likkust', '', 'noun', 'SgN', 'lik'],
  // kiire (fast) -> kiirem (faster)
  ['m ma mat', 'mad mate maid', 'adjective', 'SgG', ''],
];

const SUFFIX_FORMS = SUFFIXES.flatMap(([Sg, Pl, pos, baseCode, baseEnding]) => {
  const [suffix] = Sg.split(' ');
  return declineNominal({Sg, Pl}).map(({code, value}) => ({
    value,
    baseEnding,
    properties: {suffix, pos, baseCode, formCode: code},
  }));
});

const MIN_STEM_LENGTH = 3;

/**
 * Returns each way to read form as a stem with an inflected suffix, as
 * [{lemma, suffix, pos, formCode, baseForm, baseCode}]. A reading is valid if
 * the dictionary has baseForm with the morph code baseCode.
 */
export function listDerivations(form) {
  return SUFFIX_FORMS.filter(
    ({value}) =>
      form.endsWith(value) && form.length - value.length >= MIN_STEM_LENGTH,
  ).map(({value, baseEnding, properties}) => {
    const stem = form.slice(0, -value.length);
    return {
      ...properties,
      lemma: stem + properties.suffix,
      baseForm: stem + baseEnding,
    };
  });
}
