import {parseMorphCode} from '../morphCodes.js';
import {createLemmaPattern} from './createLemmaPattern.js';

// The dictionary inflects every noun in every case and does not say what a noun
// denotes. These patterns only choose among real forms, so a false match gives
// an odd prompt at worst, never a wrong answer.

const MONTH = createLemmaPattern(`
  jaanuar veebruar märts aprill mai juuni juuli august september oktoober
  november detsember`);

const TIME = createLemmaPattern(`
  -päev reede -nädal nädalavahetus -aasta sajand -aeg -hommik -õhtu öö kevad
  suvi sügis talv hetk moment minut sekund periood`);

const PERSON = createLemmaPattern(`
  -ja -lane -lanna -line -nik -ist -loog -juht -arst -mees -naine -laps -poeg
  -tütar -vanem -vend -kaaslane -meister -är ema isa õde onu tädi vanaema
  vanaisa vanemad abikaasa inimene poiss tüdruk sõber sõbranna naaber härra
  proua neiu daam klient kolleeg direktor doktor professor president autor
  juuksur kokk insener arhitekt treener tudeng patsient kuningas liige
  poliitik partner tuttav`);

// Places that take the outer local cases: "laual" (on the table), "turul".
const SURFACE = createLemmaPattern(`
  -laud -tool -maa -saar -väljak -plats -tee põrand sein katus riiul diivan
  korrus trepp tänav turg meri mägi sild lava ekraan taldrik töö kontsert
  kursus`);

const UNCOUNTABLE = createLemmaPattern(`
  -us -ism -mine -ika -loogia -piim -liha -mahl -vesi -koor -õli -pall -info
  -energia abi alkohol bensiin borš edu elekter gaas ida informatsioon internet
  jahu jogurt juust jää kakao kasu keefir ketšup kohv koostöö liiv lumi lääs
  majonees mesi morss mööbel müsli naer politsei publik raha rahu riis seljanka
  sinep sool sport suhkur surm tatar tervis tolm tulevik minevik tähelepanu uni
  veri viha või õhk õlu õnn ajalugu`);

// Verbs and postpositions require these cases of any noun.
const GENERAL_CASES = ['nominative', 'genitive', 'partitive', 'elative'];
const OUTER_LOCAL_CASES = ['allative', 'adessive', 'ablative'];
const COMPANY_CASES = ['comitative', 'abessive'];
// "maiks" (by May), "maini" (until May).
const DEADLINE_CASES = ['translative', 'terminative'];

function getSpecificCases(lemma) {
  if (MONTH.test(lemma)) {
    return ['inessive', ...DEADLINE_CASES];
  }
  if (TIME.test(lemma)) {
    return ['adessive', ...DEADLINE_CASES];
  }
  if (PERSON.test(lemma)) {
    return [...OUTER_LOCAL_CASES, ...COMPANY_CASES, 'translative', 'essive'];
  }
  if (SURFACE.test(lemma)) {
    return [...OUTER_LOCAL_CASES, ...COMPANY_CASES, 'terminative'];
  }
  return ['illative', 'inessive', ...COMPANY_CASES, 'translative'];
}

/**
 * Returns whether a learner is likely to need this form of a noun: "mais" (in
 * May) and "arstina" (as a doctor), but not "maidena" (as Mays).
 */
export function isNaturalNounForm(lemma, formCode) {
  const features = parseMorphCode(formCode);
  const hasPlural = !MONTH.test(lemma) && !UNCOUNTABLE.test(lemma);
  if (features.number === 'plural' && !hasPlural) {
    return false;
  }
  return [...GENERAL_CASES, ...getSpecificCases(lemma)].includes(features.case);
}
