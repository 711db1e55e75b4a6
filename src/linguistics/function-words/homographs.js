/**
 * Forms of content words that are spelled like a function word. A function
 * word is never looked up, so its other readings must be listed here: "või" is
 * "or" and also "butter". Rows are as in verbs.js.
 */
export const NOUN_HOMOGRAPHS = [
  ['aeg', 'SgAd=ajal', 'time | время | час | temps | Zeit'],
  ['ilm', 'SgG=ilma SgP=ilma', 'weather | погода | погода | temps | Wetter'],
  [
    'koht',
    'SgP=kohta SgAdt=kohta SgAd=kohal SgAll=kohale',
    'place | место | місце | endroit | Ort',
  ],
  [
    'käsi',
    'SgAdt=kätte SgIn=käes SgEl=käest',
    'hand | рука | рука | main | Hand',
  ],
  ['kuu', 'PlP=kuid', 'month | месяц | місяць | mois | Monat'],
  [
    'pool',
    'SgN=pool SgG=poole SgP=poolt',
    'half, side | половина, сторона | половина, бік | moitié, côté | Hälfte, Seite',
  ],
  ['tee', 'PlP=teid', 'road | дорога | дорога | route | Weg'],
  [
    'tänu',
    'SgN=tänu SgP=tänu',
    'thanks | благодарность | подяка | remerciement | Dank',
  ],
  ['või', 'SgN=või SgG=või', 'butter | масло | масло | beurre | Butter'],
];

export const VERB_HOMOGRAPHS = [
  ['muutma', 'Inf=muuta', 'change | менять | змінювати | changer | ändern'],
  ['omama', 'IndPrPs_=oma', 'own | иметь | мати | posséder | besitzen'],
  [
    'tooma',
    'IndPrPs_=too ImpPrSg2=too',
    'bring | приносить | приносити | apporter | bringen',
  ],
  [
    'vajama',
    'IndPrPs_=vaja',
    'need | нуждаться | потребувати | avoir besoin | brauchen',
  ],
  [
    'võima',
    'IndPrPs_=või',
    'can, may | мочь | могти | pouvoir | können, dürfen',
  ],
];
