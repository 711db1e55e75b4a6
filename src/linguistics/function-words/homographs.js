/**
 * Forms of content words that are spelled like a function word. A function
 * word is never looked up, so its other readings must be listed here: "või" is
 * "or" and also "butter".
 */
export const NOUN_HOMOGRAPHS = {
  aeg: {
    gloss: 'time | время | час | temps | Zeit',
    forms: {SgAd: 'ajal'},
  },
  ilm: {
    gloss: 'weather | погода | погода | temps | Wetter',
    forms: {SgG: 'ilma', SgP: 'ilma'},
  },
  koht: {
    gloss: 'place | место | місце | endroit | Ort',
    forms: {SgP: 'kohta', SgAdt: 'kohta', SgAd: 'kohal', SgAll: 'kohale'},
  },
  käsi: {
    gloss: 'hand | рука | рука | main | Hand',
    forms: {SgAdt: 'kätte', SgIn: 'käes', SgEl: 'käest'},
  },
  kuu: {
    gloss: 'month | месяц | місяць | mois | Monat',
    forms: {PlP: 'kuid'},
  },
  pool: {
    gloss:
      'half, side | половина, сторона | половина, бік | moitié, côté | Hälfte, Seite',
    forms: {SgN: 'pool', SgG: 'poole', SgP: 'poolt'},
  },
  tee: {
    gloss: 'road | дорога | дорога | route | Weg',
    forms: {PlP: 'teid'},
  },
  tänu: {
    gloss: 'thanks | благодарность | подяка | remerciement | Dank',
    forms: {SgN: 'tänu', SgP: 'tänu'},
  },
  või: {
    gloss: 'butter | масло | масло | beurre | Butter',
    forms: {SgN: 'või', SgG: 'või'},
  },
};

export const VERB_HOMOGRAPHS = {
  muutma: {
    gloss: 'change | менять | змінювати | changer | ändern',
    forms: {Inf: 'muuta'},
  },
  omama: {
    gloss: 'own | иметь | мати | posséder | besitzen',
    forms: {IndPrPs_: 'oma'},
  },
  tooma: {
    gloss: 'bring | приносить | приносити | apporter | bringen',
    forms: {IndPrPs_: 'too', ImpPrSg2: 'too'},
  },
  vajama: {
    gloss: 'need | нуждаться | потребувати | avoir besoin | brauchen',
    forms: {IndPrPs_: 'vaja'},
  },
  võima: {
    gloss: 'can, may | мочь | могти | pouvoir | können, dürfen',
    forms: {IndPrPs_: 'või'},
  },
};
