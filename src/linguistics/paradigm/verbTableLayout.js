// A slot names the form that a table cell shows, after an optional auxiliary.

/** A form in its own cell, which is marked when that form was looked up. */
const createSlot = (code, auxiliary) => ({code, auxiliary, isReused: false});

/** A form whose own cell is elsewhere, such as the participle in "olen läinud". */
const reuseSlot = (code, auxiliary) => ({code, auxiliary, isReused: true});

const PERSON_CODES = ['Sg1', 'Sg2', 'Sg3', 'Pl1', 'Pl2', 'Pl3'];
// The conditional has no third-person singular ending.
const CONDITIONAL_PERSON_CODES = ['Sg1', 'Sg2', 'Ps', 'Pl1', 'Pl2', 'Pl3'];

function createCompoundTense(category, auxiliaries, negativeAuxiliary) {
  const [, , thirdPersonAuxiliary] = auxiliaries;
  return {
    category,
    persons: auxiliaries.map(auxiliary => reuseSlot('PtsPtPs', auxiliary)),
    rows: {
      negative: [reuseSlot('PtsPtPs', negativeAuxiliary)],
      impersonal: [
        reuseSlot('PtsPtIps', thirdPersonAuxiliary),
        reuseSlot('PtsPtIps', negativeAuxiliary),
      ],
    },
  };
}

// Only "olema" has the codes that end in N, which contain the negation: poleks.
function createMoodRows(codePrefix) {
  return {
    negative: [
      reuseSlot(`${codePrefix}Ps`, 'ei'),
      createSlot(`${codePrefix}PsN`),
    ],
    impersonal: [
      createSlot(`${codePrefix}Ips`),
      reuseSlot(`${codePrefix}Ips`, 'ei'),
      createSlot(`${codePrefix}IpsN`),
    ],
  };
}

function createConditional(category, codePrefix) {
  return {
    category,
    persons: CONDITIONAL_PERSON_CODES.map(code =>
      createSlot(`${codePrefix}${code}`),
    ),
    rows: createMoodRows(codePrefix),
  };
}

function createQuotative(category, codePrefix) {
  return {
    category,
    persons: [],
    rows: {
      affirmative: [createSlot(`${codePrefix}Ps`)],
      ...createMoodRows(codePrefix),
    },
  };
}

/**
 * The groups of a verb table, commonest first. persons holds the slots for ma,
 * sa, ta, me, te and nad (null where there is no such form); rows holds the
 * slots of each labelled row.
 */
export const VERB_TABLE_LAYOUT = [
  {
    category: 'present',
    persons: PERSON_CODES.map(code => createSlot(`IndPr${code}`)),
    rows: {
      negative: [createSlot('IndPrPs_', 'ei'), createSlot('IndPrPsN')],
      impersonal: [
        createSlot('IndPrIps'),
        createSlot('IndPrIps_', 'ei'),
        createSlot('IndPrIpsN'),
      ],
    },
  },
  {
    category: 'past',
    persons: PERSON_CODES.map(code => createSlot(`IndIpf${code}`)),
    rows: {
      negative: [createSlot('PtsPtPsNeg', 'ei'), createSlot('IndIpfPsN')],
      impersonal: [
        createSlot('IndIpfIps'),
        createSlot('PtsPtIpsNeg', 'ei'),
        createSlot('IndIpfIpsN'),
      ],
    },
  },
  createCompoundTense(
    'perfect',
    ['olen', 'oled', 'on', 'oleme', 'olete', 'on'],
    'ei ole',
  ),
  createCompoundTense(
    'pluperfect',
    ['olin', 'olid', 'oli', 'olime', 'olite', 'olid'],
    'ei olnud',
  ),
  {
    category: 'imperative',
    persons: [
      null,
      createSlot('ImpPrSg2'),
      createSlot('ImpPrPs'),
      createSlot('ImpPrPl1'),
      createSlot('ImpPrPl2'),
      reuseSlot('ImpPrPs'),
    ],
    rows: {
      negative: [
        reuseSlot('ImpPrSg2', 'ära'),
        reuseSlot('ImpPrPl2', 'ärge'),
        reuseSlot('ImpPrPl1', 'ärgem'),
        reuseSlot('ImpPrPs', 'ärgu'),
      ],
      impersonal: [createSlot('ImpPrIps'), reuseSlot('ImpPrIps', 'ärgu')],
    },
  },
  createConditional('conditional', 'KndPr'),
  createConditional('pastConditional', 'KndPt'),
  createQuotative('quotative', 'KvtPr'),
  createQuotative('pastQuotative', 'KvtPt'),
  {
    category: 'infinitives',
    persons: [],
    rows: {
      maInfinitive: [createSlot('Sup')],
      daInfinitive: [createSlot('Inf')],
      desForm: [createSlot('Ger')],
      masForm: [createSlot('SupIn')],
      mastForm: [createSlot('SupEl')],
      mataForm: [createSlot('SupAb')],
      maksForm: [createSlot('SupTr')],
      negative: [createSlot('InfN')],
      impersonal: [createSlot('SupIps')],
    },
  },
  {
    category: 'participles',
    persons: [],
    rows: {
      nudParticiple: [createSlot('PtsPtPs')],
      tudParticiple: [createSlot('PtsPtIps')],
      vParticiple: [createSlot('PtsPrPs')],
      tavParticiple: [createSlot('PtsPrIps')],
    },
  },
];
