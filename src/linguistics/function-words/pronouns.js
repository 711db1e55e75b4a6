/**
 * Sg and Pl list the nominative, genitive and partitive; "/" separates
 * variants. The other cases are derived from the first genitive, and
 * irregularForms adds the rest by morph code. A suffix follows the case
 * ending: kelle + le + gi.
 */
export const PRONOUNS = {
  mina: {
    gloss: 'I | я | я | je | ich',
    Sg: 'mina/ma minu/mu mind',
    irregularForms: 'SgAll=mulle SgAd=mul SgAbl=mult SgKom=muga',
  },
  sina: {
    gloss: 'you | ты | ти | tu | du',
    Sg: 'sina/sa sinu/su sind',
    irregularForms: 'SgAll=sulle SgAd=sul SgAbl=sult SgEl=sust',
  },
  tema: {
    gloss: 'he, she | он, она | він, вона | il, elle | er, sie',
    Sg: 'tema/ta tema/ta teda',
    irregularForms: 'SgAll=talle SgAd=tal SgAbl=talt SgEl=tast',
  },
  meie: {
    gloss: 'we | мы | ми | nous | wir',
    Pl: 'meie/me meie/me meid',
    shortPluralStem: 'mei',
  },
  // Before "teie": "teist" is more often "other" than "about you".
  teine: {
    gloss:
      'other, second | другой, второй | інший, другий | autre, deuxième | anderer, zweiter',
    Sg: 'teine teise teist',
    Pl: 'teised teiste teisi',
    irregularForms: 'SgAdt=teise',
  },
  teie: {
    gloss: 'you | вы | ви | vous | ihr, Sie',
    Pl: 'teie/te teie/te teid',
    shortPluralStem: 'tei',
  },
  nemad: {
    gloss: 'they | они | вони | ils, elles | sie',
    Pl: 'nemad/nad nende neid',
    shortPluralStem: 'nei',
  },
  see: {
    gloss: 'this, it | это, этот | це, цей | ce, cela | das, dieser',
    Sg: 'see selle seda',
    irregularForms: 'SgAd=sel SgIn=ses',
  },
  need: {
    gloss: 'these | эти | ці | ces | diese',
    Pl: 'need nende neid',
    shortPluralStem: 'nei',
  },
  too: {
    gloss: 'that | тот | той | celui-là | jener',
    Sg: 'too tolle toda',
    irregularForms: 'SgAd=tol',
  },
  kes: {
    gloss: 'who | кто | хто | qui | wer',
    Sg: 'kes kelle keda',
    irregularForms: 'SgAd=kel SgAbl=kelt',
  },
  mis: {
    gloss: 'what, which | что | що | que, quoi | was',
    Sg: 'mis mille mida',
  },
  keegi: {
    gloss: "someone | кто-то | хтось | quelqu'un | jemand",
    Sg: 'keegi kellegi kedagi',
    suffix: 'gi',
  },
  miski: {
    gloss: 'something | что-то | щось | quelque chose | etwas',
    Sg: 'miski millegi midagi/miskit',
    suffix: 'gi',
  },
  kumbki: {
    gloss:
      "either | любой из двух | будь-який з двох | l'un ou l'autre | einer von beiden",
    Sg: 'kumbki kummagi kumbagi',
    suffix: 'gi',
  },
  ükski: {
    gloss: 'not one | ни один | жоден | aucun | kein',
    Sg: 'ükski ühegi ühtegi/ühtki',
    suffix: 'gi',
  },
  ise: {
    gloss: 'oneself | сам, себя | сам, себе | soi-même | selbst, sich',
    Sg: 'ise enda/enese end/ennast',
    irregularForms: 'SgAll=enesele PlG=endi PlP=endid',
  },
  oma: {gloss: "one's own | свой | свій | son | eigen", Sg: 'oma oma oma'},
  kõik: {
    gloss: 'all, everything | все, всё | усі, усе | tout | alle, alles',
    Sg: 'kõik kõige kõike',
    Pl: 'kõik kõikide/kõigi kõiki',
    shortPluralStem: 'kõigi',
    irregularForms: 'PlKom=kõigiga',
  },
  iga: {
    gloss: 'every | каждый | кожен | chaque | jeder',
    Sg: 'iga iga iga/igat',
  },
  mingi: {
    gloss: 'some | какой-то | якийсь | un certain | irgendein',
    Sg: 'mingi mingi mingit',
    Pl: 'mingid mingite mingeid',
  },
  mõni: {
    gloss: 'some | некоторый | деякий | quelque | manch',
    Sg: 'mõni mõne mõnda/mõnd',
    Pl: 'mõned mõnede mõnesid',
  },
  mitu: {
    gloss:
      'several, how many | несколько, сколько | кілька, скільки | plusieurs, combien | mehrere, wie viele',
    Sg: 'mitu mitme mitut',
    Pl: 'mitmed mitmete mitmeid',
  },
  muu: {
    gloss: 'other | другой | інший | autre | anderer',
    Sg: 'muu muu muud',
    Pl: 'muud muude muid',
  },
  sama: {
    gloss: 'same | тот же | той самий | même | derselbe',
    Sg: 'sama sama sama',
    Pl: 'samad samade samu',
  },
  selline: {
    gloss: 'such | такой | такий | tel | solch',
    Sg: 'selline sellise sellist',
    Pl: 'sellised selliste selliseid',
  },
  milline: {
    gloss: 'which, what kind of | какой | який | quel | welcher',
    Sg: 'milline millise millist',
    Pl: 'millised milliste milliseid',
  },
  üks: {
    pos: 'numeral',
    gloss: 'one | один | один | un | ein',
    Sg: 'üks ühe üht/ühte',
    irregularForms: 'SgAdt=ühte',
  },
};
