import {getPersonIndex} from '../../../analysis/persons.js';
import {createWordSet} from '../../../tables.js';
import {joinWords} from '../../rendering/segments.js';
import {
  createClassRows,
  createUnpredictableRows,
  replaceEnding,
  splitFirstWord,
} from '../inflection.js';

// Infinitive ending -> six persons, the past participle and the future stem.
const CONJUGATIONS = {
  er: 'e es e ons ez ent é er',
  ger: 'ge ges ge geons gez gent gé ger',
  cer: 'ce ces ce çons cez cent cé cer',
  yer: 'ie ies ie yons yez ient yé ier',
  peler: 'pelle pelles pelle pelons pelez pellent pelé peller',
  ir: 'is is it issons issez issent i ir',
  dre: 'ds ds d dons dez dent du dr',
  indre: 'ins ins int ignons ignez ignent int indr',
  uire: 'uis uis uit uisons uisez uisent uit uir',
  aître: 'ais ais aît aissons aissez aissent u aîtr',
  aire: 'ais ais ait aisons aisez aisent u air',
  ...createUnpredictableRows('oir quérir illir fuir oudre'),
  // Irregular roots, with any prefix unless "^" starts the row.
  '^être': 'suis es est sommes êtes sont été ser',
  '^avoir': 'ai as a avons avez ont eu aur',
  '^aller': 'vais vas va allons allez vont allé ir',
  '^naître': 'nais nais naît naissons naissez naissent né naîtr',
  faire: 'fais fais fait faisons faites font fait fer',
  dire: 'dis dis dit disons dites disent dit dir',
  pouvoir: 'peux peux peut pouvons pouvez peuvent pu pourr',
  vouloir: 'veux veux veut voulons voulez veulent voulu voudr',
  devoir: 'dois dois doit devons devez doivent dû devr',
  savoir: 'sais sais sait savons savez savent su saur',
  '^voir': 'vois vois voit voyons voyez voient vu verr',
  cevoir: 'çois çois çoit cevons cevez çoivent çu cevr',
  pleuvoir: '? ? pleut ? ? ? plu pleuvr',
  enir: 'iens iens ient enons enez iennent enu iendr',
  prendre: 'prends prends prend prenons prenez prennent pris prendr',
  mettre: 'mets mets met mettons mettez mettent mis mettr',
  ...createClassRows('par sor sen men', 'tir', 's s t tons tez tent ti tir'),
  ...createClassRows('v f', 'rir', 're res re rons rez rent ert rir'),
  ...createClassRows('^ri souri', 're', 's s t ons ez ent - r'),
  servir: 'sers sers sert servons servez servent servi servir',
  jeter: 'jette jettes jette jetons jetez jettent jeté jetter',
  envoyer: 'envoie envoies envoie envoyons envoyez envoient envoyé enverr',
  dormir: 'dors dors dort dormons dormez dorment dormi dormir',
  courir: 'cours cours court courons courez courent couru courr',
  mourir: 'meurs meurs meurt mourons mourez meurent mort mourr',
  crire: 'cris cris crit crivons crivez crivent crit crir',
  lire: 'lis lis lit lisons lisez lisent lu lir',
  boire: 'bois bois boit buvons buvez boivent bu boir',
  croire: 'crois crois croit croyons croyez croient cru croir',
  vivre: 'vis vis vit vivons vivez vivent vécu vivr',
  suivre: 'suis suis suit suivons suivez suivent suivi suivr',
};
const FIRST_PLURAL_COLUMN = 3;
const PARTICIPLE_COLUMN = 6;
const FUTURE_STEM_COLUMN = 7;

// These verbs name states, so their past is the imperfect.
const STATE_VERBS = createWordSet(
  'être avoir aimer devoir pouvoir savoir vouloir',
);
const IMPERATIVES = {
  '^être': '? sois ? soyons soyez',
  '^avoir': '? aie ? ayons ayez',
};
const IMPERFECT_ENDINGS = ['ais', 'ais', 'ait', 'ions', 'iez', 'aient'];
const REFLEXIVE_PRONOUNS = ['me', 'te', 'se', 'nous', 'vous', 'se'];
const VERBS_WITH_ETRE = createWordSet(
  'aller venir devenir revenir arriver partir entrer rentrer sortir rester tomber naître mourir',
);

// The pronoun of "se lever", "s'asseoir" and "y avoir".
const PRONOUN_PREFIX = /^(se |s['’]|y )/;

export const FRENCH_NEGATION = {negationPrefix: 'ne', negation: 'pas'};

/** In an -er verb, e or é becomes è before a silent ending: "lève", "répète". */
function getForm(verb, column) {
  const form = replaceEnding(verb, CONJUGATIONS, column);
  if (!verb.endsWith('er')) return form;
  return form
    .replace(/e(?=[nstv](e|es|ent|er)$)/, 'è')
    .replace(/é(?=[^aeéèiou]+(e|es|ent)$)/, 'è');
}

function toImperfect(verb, personIndex) {
  const stem =
    verb === 'être'
      ? 'ét'
      : getForm(verb, FIRST_PLURAL_COLUMN)?.replace(/ons$/, '');
  // "mangeais" and "commençais", but "mangions" and "commencions"
  return (
    stem &&
    (stem + IMPERFECT_ENDINGS[personIndex])
      .replace('gei', 'gi')
      .replace('çi', 'ci')
  );
}

/** Returns undefined for a verb that CONJUGATIONS does not cover. */
function inflectSimpleTense(verb, form) {
  const personIndex = getPersonIndex(form);
  if (form.mood === 'conditional') {
    // "si j'avais" (if I had), not "si j'aurais"
    if (form.isCondition) return toImperfect(verb, personIndex);
    const stem = getForm(verb, FUTURE_STEM_COLUMN);
    return stem && stem + IMPERFECT_ENDINGS[personIndex];
  }
  if (form.tense === 'past') return toImperfect(verb, personIndex);
  const present = getForm(verb, personIndex);
  if (form.mood !== 'imperative') return present;
  return (
    replaceEnding(verb, IMPERATIVES, personIndex) ??
    (form.number === 'singular' ? present?.replace(/([ae])s$/, '$1') : present)
  );
}

function splitAuxiliary(verb, isReflexive, form) {
  const participle = getForm(verb, PARTICIPLE_COLUMN);
  if (!participle) return [verb];
  if (form.isPassive) return [inflectSimpleTense('être', form), participle];
  const auxiliary = isReflexive || VERBS_WITH_ETRE.has(verb) ? 'être' : 'avoir';
  if (form.isPerfect) return [inflectSimpleTense(auxiliary, form), participle];
  if (form.tense === 'past' && !STATE_VERBS.has(verb)) {
    return [
      inflectSimpleTense(auxiliary, {...form, tense: 'present'}),
      participle,
    ];
  }
  return [inflectSimpleTense(verb, form) ?? verb];
}

export function conjugateFrenchVerb({text}, form) {
  const prefix = PRONOUN_PREFIX.exec(text)?.[0].trim();
  const [verb, rest] = splitFirstWord(text.replace(PRONOUN_PREFIX, ''));
  const isReflexive = Boolean(prefix) && prefix !== 'y';
  const pronoun = isReflexive
    ? REFLEXIVE_PRONOUNS[getPersonIndex(form)]
    : prefix;
  const [finite, participle] = splitAuxiliary(verb, isReflexive, form);
  return {
    ...(form.isNegative && FRENCH_NEGATION),
    // "rien" or "jamais" takes the place of "pas".
    ...(form.hasNegativeWord && {negation: ''}),
    finite: joinWords(pronoun, finite),
    main: joinWords(participle, rest),
  };
}

export function inflectFrenchNonFinite({text}, {kind}) {
  if (kind === 'pastParticiple') {
    return getForm(text, PARTICIPLE_COLUMN) ?? text;
  }
  return kind === 'negativeGerund' ? `sans ${text}` : text;
}
