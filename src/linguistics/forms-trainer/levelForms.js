export const TRAINER_KINDS = ['noun', 'verb'];

// Each level adds forms and repeats those whose stem must be memorised.
const FORM_CODES = {
  noun: {
    A1: 'SgG SgP PlN',
    A2: 'SgG SgP SgIll SgIn SgEl SgAll SgAd SgAbl SgKom PlP',
    B1: 'SgG SgP SgTr SgTer SgEs SgAb PlG PlP',
    B2: 'SgP PlG PlP PlIll PlIn PlEl PlAll PlAd PlAbl PlKom',
    C1: 'SgG SgP PlG PlP PlEl PlTr PlEs PlAb',
  },
  verb: {
    A1: 'IndPrSg1 IndPrSg2 IndPrSg3 IndPrPl1 IndPrPl2 IndPrPl3 IndPrPs_',
    A2: 'IndIpfSg1 IndIpfSg2 IndIpfSg3 IndIpfPl1 IndIpfPl3 Inf ImpPrSg2 ImpPrPl2',
    B1: 'KndPrSg1 KndPrSg2 KndPrPs KndPrPl1 PtsPtPs PtsPtIps SupIn SupAb',
    B2: 'IndPrIps IndIpfIps IndPrIps_ PtsPrPs PtsPtPs Ger SupEl',
    C1: 'KvtPrPs KndPtPs KndPrIps ImpPrPs ImpPrPl1 IndIpfIps Ger',
  },
};

/** Returns the morph codes that the trainer asks for at level. kind is 'noun' or 'verb'. */
export function getLevelFormCodes(kind, level) {
  return FORM_CODES[kind][level].split(' ');
}
