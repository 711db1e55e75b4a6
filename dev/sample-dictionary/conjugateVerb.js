import {
  addEnding,
  buildFormTable,
  endsInVowel,
  markEnding,
  removeEnding,
} from './formTable.js';

// A stop after a short vowel doubles before a vowel ending: võt- -> võttis.
const doubleFinalStop = stem =>
  stem.replace(/((?:^|[^aeiouõäöü])[aeiouõäöü])([kpt])$/, '$1$2$2');

function buildPresentStemForms(firstPersonForms) {
  return buildFormTable(removeEnding(firstPersonForms, /n$/), {
    IndPrSg1: 'n',
    IndPrSg2: 'd',
    IndPrSg3: 'b',
    IndPrPl1: 'me',
    IndPrPl2: 'te',
    IndPrPl3: 'vad',
    IndPrPs_: '',
    KndPrSg1: 'ksin',
    KndPrSg2: 'ksid',
    KndPrPs: 'ks',
    KndPrPl1: 'ksime',
    KndPrPl2: 'ksite',
    KndPrPl3: 'ksid',
    ImpPrSg2: '',
  });
}

/** The past marker is -si- (elasin), or -i- after s (seisin) and in irregular verbs (tulin). */
function buildPastForms(supineStem, irregularFirstPersonForms) {
  const stems = irregularFirstPersonForms
    ? removeEnding(irregularFirstPersonForms, /in$/)
    : [supineStem];
  const marker =
    irregularFirstPersonForms || supineStem.endsWith('s') ? 'i' : 'si';
  const regularThirdPerson = endsInVowel(supineStem)
    ? addEnding(stems, 's')
    : addEnding(stems.map(doubleFinalStop), 'is');
  return {
    ...buildFormTable(stems, {
      IndIpfSg1: `${marker}n`,
      IndIpfSg2: `${marker}d`,
      IndIpfSg3: marker,
      IndIpfPl1: `${marker}me`,
      IndIpfPl2: `${marker}te`,
      IndIpfPl3: `${marker}d`,
    }),
    ...(irregularFirstPersonForms ? {} : {IndIpfSg3: regularThirdPerson}),
  };
}

function buildSupineStemForms(supineStem) {
  return {
    ...buildFormTable([supineStem], {
      Sup: 'ma',
      SupIn: 'mas',
      SupEl: 'mast',
      SupTr: 'maks',
      SupAb: 'mata',
      KvtPrPs: 'vat',
    }),
    PtsPrPs: endsInVowel(supineStem)
      ? addEnding([supineStem], 'v')
      : addEnding([doubleFinalStop(supineStem)], 'ev'),
  };
}

function buildInfinitiveForms(infinitives) {
  const Inf = markEnding(infinitives, /[dt]?a$/);
  return {Inf, Ger: Inf.map(value => value.replace(/a$/, 'es'))};
}

function buildPastParticipleForms(participles) {
  return buildFormTable(removeEnding(participles, /nud$/), {
    PtsPtPs: 'nud',
    PtsPtPsNeg: 'nud',
    KndPtSg1: 'nuksin',
    KndPtSg2: 'nuksid',
    KndPtPs: 'nuks',
    KndPtPl1: 'nuksime',
    KndPtPl2: 'nuksite',
    KndPtPl3: 'nuksid',
    KvtPtPs: 'nuvat',
  });
}

function buildImperativeForms(secondPluralForms) {
  const marker = secondPluralForms[0]?.at(-2);
  return buildFormTable(removeEnding(secondPluralForms, /[gk]e$/), {
    ImpPrPl1: `${marker}em`,
    ImpPrPl2: `${marker}e`,
    ImpPrPs: `${marker}u`,
  });
}

function buildImpersonalForms(participles) {
  const marker = participles[0]?.at(-3);
  return buildFormTable(removeEnding(participles, /[dt]ud$/), {
    IndPrIps: `${marker}akse`,
    IndPrIps_: `${marker}a`,
    IndIpfIps: `${marker}i`,
    KndPrIps: `${marker}aks`,
    KndPtIps: `${marker}uks`,
    KvtPrIps: `${marker}avat`,
    KvtPtIps: `${marker}uvat`,
    ImpPrIps: `${marker}agu`,
    SupIps: `${marker}ama`,
    PtsPrIps: `${marker}av`,
    PtsPtIps: `${marker}ud`,
    PtsPtIpsNeg: `${marker}ud`,
  });
}

/**
 * Returns the stem of the -nud participle and the imperative, with the imperative's
 * ending. A vowel stem follows the da-infinitive: hakkama, hakata -> hakanud, hakake.
 */
function deriveParticipleStem(supineStem, infinitive) {
  if (!endsInVowel(supineStem)) {
    return [supineStem, /[lnr]$/.test(supineStem) ? 'ge' : 'ke'];
  }
  const stem = /[dt]a$/.test(infinitive) ? infinitive.slice(0, -2) : supineStem;
  return [stem, infinitive.endsWith('ta') ? 'ke' : 'ge'];
}

/**
 * Returns the form table of a verb. An irregular IndIpfSg1, PtsPtPs or ImpPrPl2 also
 * supplies the stem of the related forms; any other irregular form replaces only itself.
 */
export function conjugateVerb({principalParts, irregularForms}) {
  const [[supine], infinitives, firstPersonForms, impersonalParticiples] =
    principalParts;
  const {IndIpfSg1, PtsPtPs, ImpPrPl2, ...replacedForms} = irregularForms;
  const supineStem = supine.replace(/ma$/, '');
  const stems = infinitives.map(infinitive =>
    deriveParticipleStem(supineStem, infinitive),
  );
  const imperatives = stems.map(([stem, ending]) => stem + ending);
  const participles = stems.map(([stem]) => `${stem}nud`);

  return {
    ...buildSupineStemForms(supineStem),
    ...buildInfinitiveForms(infinitives),
    ...buildPresentStemForms(firstPersonForms),
    ...buildPastForms(supineStem, IndIpfSg1),
    ...buildImperativeForms(ImpPrPl2 ?? imperatives),
    ...buildPastParticipleForms(PtsPtPs ?? participles),
    ...buildImpersonalForms(impersonalParticiples),
    ...replacedForms,
  };
}
