import {SLAVIC_CASES} from '../languages/east-slavic/nominals.js';

/**
 * Relation of chooseRelation.js -> its marking, "preposition+case". With no
 * case, a pronoun has the form that follows a preposition: "me", "moi".
 */
export const RELATIONS = {
  about: 'about | о+pre | про+acc | de | über+acc',
  adverbial: '+acc | +acc | +acc | - | +acc',
  among: 'of | из+gen | з+gen | de | von+dat',
  as: 'as | как+nom | як+nom | comme | als+nom',
  atEvent: 'at | на+pre | на+pre | à | bei+dat',
  atPerson: 'for | у+gen | у+gen | chez | bei+dat',
  deadline: 'by | к+dat | до+gen | pour | bis+acc',
  duration: 'for | +acc | +acc | pendant | +acc',
  forPeriod: 'for | на+acc | на+acc | pour | für+acc',
  fromPerson: 'from | от+gen | від+gen | de | von+dat',
  in: 'in | в+loc | у+pre | dans | in+dat',
  inCyclicPeriod: 'in | +ins | у+acc | pendant | in+dat',
  inPeriod: 'in | в+loc | у+pre | en | in+dat',
  inWeek: 'in | на+pre | на+pre | - | in+dat',
  indirectObject: 'to | +dat | +dat | +dat | +dat',
  into: 'to | в+acc | у+acc | à | in+acc',
  label: '- | - | - | - | -',
  language: '- | на+pre | +ins | - | -',
  means: 'by | +ins | +ins | par | mit+dat',
  measured: 'of | +gen | +gen | de | +nom',
  object: '+acc | +acc | +acc | +acc | +acc',
  of: 'of | +gen | +gen | de | von+dat',
  off: 'from | с+gen | з+gen | de | von+dat',
  on: 'on | на+loc | на+pre | sur | auf+dat',
  onDate: 'on | +gen | +gen | le | am+dat',
  onDay: 'on | в+acc | у+acc | - | am+dat',
  onto: 'to | на+acc | на+acc | à | zu+dat',
  ontoSurface: 'on | на+acc | на+acc | sur | auf+acc',
  outOf: 'from | из+gen | з+gen | de | aus+dat',
  per: 'per | в+acc | на+acc | par | pro+acc',
  predicate: '- | +nom | +nom | - | +nom',
  purpose: 'for | для+gen | для+gen | pour | für+acc',
  recipient: 'to | +dat | +dat | à | an+acc',
  result: '- | +ins | +ins | - | +nom',
  since: 'from | с+gen | з+gen | de | ab+dat',
  subject: '+nom | +nom | +nom | +nom | +nom',
  than: 'than | чем+nom | ніж+nom | que | als+nom',
  until: "until | до+gen | до+gen | jusqu'à | bis+acc",
  with: 'with | с+ins | з+ins | avec | mit+dat',
  without: 'without | без+gen | без+gen | sans | ohne+acc',
};

const CASE_NAMES = [...SLAVIC_CASES, 'locative'];

/** Returns ['über', 'accusative'] for "über+acc". */
export function parseMarking(marking) {
  const [preposition, abbreviation = 'pre'] = marking.split('+');
  return [preposition, CASE_NAMES.find(name => name.startsWith(abbreviation))];
}
