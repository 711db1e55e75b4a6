/** A row is [lemma, "morphCode=form" pairs, gloss]. "/" separates variants. */
export const AUXILIARY_VERBS = [
  [
    'olema',
    `
      IndPrSg3=on IndPrPl3=on IndPrSg1=olen IndPrSg2=oled IndPrPl1=oleme
      IndPrPl2=olete IndPrPs_=ole IndPrIps=ollakse IndIpfSg1=olin
      IndIpfSg3=oli IndIpfPl1=olime IndIpfPl2=olite IndIpfPl3=olid
      IndIpfSg2=olid IndIpfIps=oldi KndPrSg1=oleksin KndPrPs=oleks
      KndPrPl1=oleksime KndPrPl2=oleksite KndPrPl3=oleksid KndPrSg2=oleksid
      KvtPrPs=olevat ImpPrSg2=ole ImpPrPl1=olgem ImpPrPl2=olge ImpPrPs=olgu
      Sup=olema SupIn=olemas Inf=olla Ger=olles PtsPtPs=olnud PtsPtPsNeg=olnud
      IndPrPsN=pole IndIpfPsN=polnud KndPrPsN=poleks KvtPrPsN=polevat`,
    'be | быть | бути | être | sein',
  ],
  [
    'ära',
    'ImpPrSg2=ära ImpPrPl1=ärme/ärgem ImpPrPl2=ärge ImpPrPs=ärgu',
    'do not | не | не | ne pas | nicht',
  ],
];
