import {getPersonIndex} from '../../../analysis/persons.js';
import {createWordSet, getOwnValue} from '../../../tables.js';
import {joinWords} from '../../rendering/segments.js';

// Verb -> six persons, the past, the participle and the subjunctive.
const IRREGULAR_VERBS = {
  sein: 'bin bist ist sind seid sind war gewesen wäre',
  haben: 'habe hast hat haben habt haben hatte gehabt hätte',
  werden: 'werde wirst wird werden werdet werden wurde geworden würde',
  können: 'kann kannst kann können könnt können konnte gekonnt könnte',
  müssen: 'muss musst muss müssen müsst müssen musste gemusst müsste',
  dürfen: 'darf darfst darf dürfen dürft dürfen durfte gedurft dürfte',
  mögen: 'mag magst mag mögen mögt mögen mochte gemocht möchte',
  wollen: 'will willst will wollen wollt wollen wollte gewollt möchte',
  wissen: 'weiß weißt weiß wissen wisst wissen wusste gewusst wüsste',
  halten: 'halte hältst hält halten haltet halten hielt gehalten hielte',
  gelten: 'gelte giltst gilt gelten geltet gelten galt gegolten gälte',
  braten: 'brate brätst brät braten bratet braten briet gebraten briete',
  tun: 'tue tust tut tun tut tun tat getan täte',
};

// Verb -> the stem after "du" and "er", the past and the participle.
const STRONG_VERBS = {
  backen: 'back backte gebacken',
  beginnen: 'beginn begann begonnen',
  bieten: 'biet bot geboten',
  bitten: 'bitt bat gebeten',
  bleiben: 'bleib blieb geblieben',
  bringen: 'bring brachte gebracht',
  denken: 'denk dachte gedacht',
  essen: 'iss aß gegessen',
  fahren: 'fähr fuhr gefahren',
  fallen: 'fäll fiel gefallen',
  fangen: 'fäng fing gefangen',
  finden: 'find fand gefunden',
  fliegen: 'flieg flog geflogen',
  geben: 'gib gab gegeben',
  gehen: 'geh ging gegangen',
  gießen: 'gieß goss gegossen',
  heißen: 'heiß hieß geheißen',
  helfen: 'hilf half geholfen',
  kennen: 'kenn kannte gekannt',
  kommen: 'komm kam gekommen',
  lassen: 'läss ließ gelassen',
  laufen: 'läuf lief gelaufen',
  lesen: 'lies las gelesen',
  liegen: 'lieg lag gelegen',
  lügen: 'lüg log gelogen',
  nehmen: 'nimm nahm genommen',
  reißen: 'reiß riss gerissen',
  reiten: 'reit ritt geritten',
  rennen: 'renn rannte gerannt',
  rufen: 'ruf rief gerufen',
  scheiden: 'scheid schied geschieden',
  schlafen: 'schläf schlief geschlafen',
  schlagen: 'schläg schlug geschlagen',
  schließen: 'schließ schloss geschlossen',
  schmelzen: 'schmilz schmolz geschmolzen',
  schneiden: 'schneid schnitt geschnitten',
  schreiben: 'schreib schrieb geschrieben',
  schreien: 'schrei schrie geschrien',
  schwimmen: 'schwimm schwamm geschwommen',
  sehen: 'sieh sah gesehen',
  singen: 'sing sang gesungen',
  sitzen: 'sitz saß gesessen',
  sprechen: 'sprich sprach gesprochen',
  springen: 'spring sprang gesprungen',
  stehen: 'steh stand gestanden',
  steigen: 'steig stieg gestiegen',
  sterben: 'stirb starb gestorben',
  tragen: 'träg trug getragen',
  treffen: 'triff traf getroffen',
  trinken: 'trink trank getrunken',
  vergessen: 'vergiss vergaß vergessen',
  verlieren: 'verlier verlor verloren',
  waschen: 'wäsch wusch gewaschen',
  werfen: 'wirf warf geworfen',
  ziehen: 'zieh zog gezogen',
};

const VERBS_WITH_SEIN = createWordSet(
  'sein werden bleiben gehen kommen fahren fliegen laufen fallen steigen sterben rennen springen aufstehen aufwachen',
);

const REFLEXIVE_PRONOUNS = ['mich', 'dich', 'sich', 'uns', 'sich', 'sich'];

// A separable particle, an inseparable prefix and the root.
const VERB_PARTS =
  /^(ab|an(?!twort|geln)|auf|aus|ein|fern|kennen(?=.)|mit|nach|statt|teil|um|vor|weg|weh|zurück|zu)?(be(?=.{5})|ent|er(?=.{5})|ver|unter|über)?(.+n)$/;

export const GERMAN_NEGATION = {negation: 'nicht'};

/** Adds an ending that starts with s or t: "arbeit" + "e" + "t", "lies" + "t". */
function addEnding(stem, ending) {
  if (/([dt]|[^aeiouäöüylrhmn][mn]|chn)$/.test(stem)) {
    return `${stem}e${ending}`;
  }
  return /[sßz]$/.test(stem) ? stem + ending.replace(/^s/, '') : stem + ending;
}

function getRootForms(root) {
  const irregular = getOwnValue(IRREGULAR_VERBS, root)?.split(' ');
  if (irregular) {
    const [past, participle, subjunctive] = irregular.slice(6);
    return {present: irregular.slice(0, 6), past, participle, subjunctive};
  }
  const stem = root.replace(/e?n$/, '');
  const weakParticiple =
    (/[aeiou].*ieren$/.test(root) ? '' : 'ge') + addEnding(stem, 't');
  const [
    changedStem = stem,
    past = addEnding(stem, 'te'),
    participle = weakParticiple,
  ] = getOwnValue(STRONG_VERBS, root)?.split(' ') ?? [];
  const present = [
    `${stem}e`,
    addEnding(changedStem, 'st'),
    addEnding(changedStem, 't'),
    root,
    addEnding(stem, 't'),
    root,
  ];
  return {present, past, participle};
}

/** Splits "anziehen" or "verstehen". Returns null for other than a verb. */
function parseVerb(text) {
  const words = text.split(' ');
  const verb = words.pop();
  const match = getOwnValue(STRONG_VERBS, verb)
    ? [verb, '', '', verb]
    : VERB_PARTS.exec(verb);
  if (!match || /^\p{Lu}/u.test(verb)) return null;
  const [, particle = '', prefix = '', root] = match;
  const forms = getRootForms(root);
  const participle =
    particle +
    (prefix ? prefix + forms.participle.replace(/^ge/, '') : forms.participle);
  return {
    ...forms,
    participle,
    root,
    prefix,
    particle,
    complement: words.join(' '),
  };
}

function addPastEnding(past, personIndex) {
  const plural = past.replace(/e?$/, 'en');
  return [
    past,
    addEnding(past, 'st'),
    past,
    plural,
    addEnding(past, 't'),
    plural,
  ][personIndex];
}

function inflectSimpleTense({prefix, root, present, past, subjunctive}, form) {
  // "teie" is translated as the polite "Sie", which takes the form of "they".
  const personIndex = getPersonIndex(
    form.number === 'plural' && form.person === 2 ? {...form, person: 3} : form,
  );
  if (form.mood === 'conditional') {
    return prefix + addPastEnding(subjunctive, personIndex);
  }
  if (form.tense === 'past') return prefix + addPastEnding(past, personIndex);
  if (form.mood !== 'imperative') return prefix + present[personIndex];
  if (form.number === 'plural') {
    return `${prefix}${root === 'sein' ? 'seien' : root} ${form.person === 1 ? 'wir' : 'Sie'}`;
  }
  if (root === 'sein') return 'sei';
  // A change from e to i is kept: "gib", but "fahre".
  return (
    prefix +
    (/^[^i]*e[^i]*$/.test(present[0]) && present[2].includes('i')
      ? present[2].replace(/t$/, '')
      : present[0])
  );
}

function splitAuxiliary(text, form) {
  const verb = parseVerb(text);
  if (!verb) return {finite: text};
  const inflectAuxiliary = auxiliary =>
    inflectSimpleTense(parseVerb(auxiliary), form);
  if (form.isPassive || form.isPerfect) {
    const auxiliary =
      form.isPassive ||
      [text, verb.prefix + verb.root].some(key => VERBS_WITH_SEIN.has(key))
        ? 'sein'
        : 'haben';
    return {
      finite: inflectAuxiliary(auxiliary),
      main: joinWords(verb.complement, verb.participle),
    };
  }
  if (form.mood === 'conditional' && !verb.subjunctive) {
    return {finite: inflectAuxiliary('werden'), main: text};
  }
  const finite = inflectSimpleTense(verb, form);
  // "er steht auf", but "dass er aufsteht"
  return form.isSubordinate
    ? {finite: verb.particle + finite, main: verb.complement}
    : {finite, main: joinWords(verb.complement, verb.particle)};
}

export function conjugateGermanVerb({text}, form) {
  return {
    ...(form.isNegative && !form.hasNegativeWord && GERMAN_NEGATION),
    ...splitAuxiliary(text.replace(/^sich /, ''), form),
    reflexive: text.startsWith('sich ')
      ? REFLEXIVE_PRONOUNS[getPersonIndex(form)]
      : '',
  };
}

export function inflectGermanNonFinite({text}, {kind}) {
  if (kind === 'pastParticiple') return parseVerb(text)?.participle ?? text;
  if (kind === 'presentParticiple' || kind === 'gerund') return `${text}d`;
  return kind === 'negativeGerund' ? `ohne zu ${text}` : text;
}
