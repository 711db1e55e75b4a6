import {parseMorphCode} from '../morphCodes.js';
import {createLemmaPattern} from './createLemmaPattern.js';

// The subject is usually a thing or an event: "sajab" (it rains). The suffixes
// -u- and -ne- derive verbs for what happens by itself.
const EVENT_VERB = createLemmaPattern(`
  -duma -tuma -eeruma -nema algama helisema iiveldama ilmuma jaguma jätkuma
  järgnema eelnema katkema keema kehtima kestma koosnema kuluma kõlama
  laabuma levima loojuma lõppema läikima mõjuma müristama nappima piisama
  põlema sadama seisnema sisaldama sulama süttima tekkima toimuma tähendama
  valutama voolama vältama õitsema`);

// These have such a suffix, but people do them.
const AGENTIVE_VERB = createLemmaPattern(`
  keelduma keskenduma kohtuma käituma liituma nõustuma peatuma pöörduma
  suhtuma toituma valmistuma esinema hilinema põgenema sisenema`);

// Nobody can be ordered to do these: "võima" (may), "meeldima" (to please).
const INVOLUNTARY_VERB = createLemmaPattern(`
  asuma huvitama jaksama kuuluma meeldima näima oskama paistma pidama sobima
  surema suutma sündima tahtma tohtima vajama võima`);

const EVENT_FORM_CODES = [
  'IndPrSg3',
  'IndPrPs_',
  'IndIpfSg3',
  'KndPrPs',
  'KndPtPs',
  'KvtPrPs',
  'Inf',
  'PtsPrPs',
  'PtsPtPs',
];

/**
 * Returns whether a learner is likely to need this form of a verb: "sajab" (it
 * rains), but not "sajame" (we rain).
 */
export function isNaturalVerbForm(lemma, formCode) {
  if (EVENT_VERB.test(lemma) && !AGENTIVE_VERB.test(lemma)) {
    return EVENT_FORM_CODES.includes(formCode);
  }
  if (INVOLUNTARY_VERB.test(lemma)) {
    const {mood, voice, nonFinite} = parseMorphCode(formCode);
    return (
      mood !== 'imperative' && voice !== 'impersonal' && nonFinite !== 'supine'
    );
  }
  return true;
}
