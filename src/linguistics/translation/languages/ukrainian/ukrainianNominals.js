import {createWordSet} from '../../../tables.js';
import {
  createModifierInflector,
  createNominalInflector,
  getCaseIndex,
  getSurfaceCase,
  SLAVIC_CASES,
} from '../east-slavic/nominals.js';
import {
  createClassRows,
  createUnpredictableRows,
  replaceEnding,
} from '../inflection.js';

const inflectAdjective = createModifierInflector({
  ий: 'ий ого ому ий им ому | а ої ій у ою ій | е ого ому е им ому | і их им і ими их',
  ій: 'ій ього ьому ій ім ьому | я ьої ій ю ьою ій | є ього ьому є ім ьому | і іх ім і іми іх',
  '^мій':
    'мій мого моєму мій моїм моєму | моя моєї моїй мою моєю моїй | моє мого моєму моє моїм моєму | мої моїх моїм мої моїми моїх',
  вій: 'вій вого воєму вій воїм воєму | воя воєї воїй вою воєю воїй | воє вого воєму воє воїм воєму | вої воїх воїм вої воїми воїх',
  аш: 'аш ашого ашому аш ашим ашому | аша ашої ашій ашу ашою ашій | аше ашого ашому аше ашим ашому | аші аших ашим аші ашими аших',
  '^цей':
    'цей цього цьому цей цим цьому | ця цієї цій цю цією цій | це цього цьому це цим цьому | ці цих цим ці цими цих',
  '^весь':
    'весь всього всьому весь всім всьому | вся всієї всій всю всією всій | все всього всьому все всім всьому | всі всіх всім всі всіма всіх',
  '^один':
    'один одного одному один одним одному | одна однієї одній одну однією одній | одне одного одному одне одним одному',
  '^кожен':
    'кожен кожного кожному кожен кожним кожному | кожна кожної кожній кожну кожною кожній | кожне кожного кожному кожне кожним кожному',
  '^чий': 'чий | чия | чиє | чиї',
  '^два': 'два двох двом два двома двох | дві двох двом дві двома двох',
  ять: 'ять яти яти ять ятьма яти',
  '^три': 'три трьох трьом три трьома трьох',
});

function inflectUkrainianModifier(text, agreement) {
  // "Це цікаво", "Мені холодно": with no noun to describe, it is an adverb.
  const isAdverb = agreement.isImpersonal && agreement.case === 'nominative';
  return isAdverb
    ? text.replace(/ий$/, 'о')
    : inflectAdjective(text, agreement);
}

// Ending -> six cases in the singular, then in the plural. The masculine
// genitive is that of things (-у); declineNoun changes it to -а.
const NOUN_ENDINGS = {
  а: 'а и і у ою і и - ам и ами ах',
  ка: 'ка ки ці ку кою ці ки ок кам ки ками ках',
  ...createClassRows(
    'а е и і у й ь',
    'ка',
    'ка ки ці ку кою ці ки к кам ки ками ках',
  ),
  га: 'га ги зі гу гою зі ги г гам ги гами гах',
  ха: 'ха хи сі ху хою сі хи х хам хи хами хах',
  ...createClassRows('ж ч ш щ', 'а', 'а і і у ею і і - ам і ами ах'),
  я: 'я і і ю ею і і ь ям і ями ях',
  ...createClassRows('і е и', 'я', 'я ї ї ю єю ї ї й ям ї ями ях'),
  ння: 'ння ння нню ння нням нні ння нь нням ння ннями ннях',
  ття: 'ття ття ттю ття ттям тті ття ть ттям ття ттями ттях',
  о: 'о а у о ом і а ? ам а ами ах',
  ко: 'ко ка ку ко ком ку ка к кам ка ками ках',
  це: 'це ця цю це цем ці ця ць цям ця цями цях',
  ість: 'ість ості ості ість істю ості ості остей остям ості остями остях',
  ець: 'ець ця цю ець цем ці ці ців цям ці цями цях',
  ень: 'ень ня ню ень нем ні ні нів ням ні нями нях',
  тель: 'тель теля телю тель телем телі телі телів телям телі телями телях',
  яць: 'яць яця яцю яць яцем яці яці яців яцям яці яцями яцях',
  ок: 'ок ку ку ок ком ку ки ків кам ки ками ках',
  ...createClassRows(
    'ак як ик ук нк рк яг ловік ^урок ^крок',
    '',
    '- у у - ом у и ів ам и ами ах',
  ),
  лець: 'лець льця льцю лець льцем льці льці льців льцям льці льцями льцях',
  // Frequent nouns whose stem changes.
  '^дитина':
    'дитина дитини дитині дитину дитиною дитині діти дітей дітям дітей дітьми дітях',
  '^людина':
    'людина людини людині людину людиною людині люди людей людям людей людьми людях',
  '^мати':
    'мати матері матері матір матірʼю матері матері матерів матерям матерів матерями матерях',
  '^дім': 'дім дому дому дім домом домі доми домів домам доми домами домах',
  '^око': 'око ока оку око оком оці очі очей очам очі очима очах',
  '^друг':
    'друг друга другу друга другом другу друзі друзів друзям друзів друзями друзях',
  '^батько':
    'батько батька батьку батька батьком батьку батьки батьків батькам батьків батьками батьках',
  '^лікар':
    'лікар лікаря лікарю лікаря лікарем лікарі лікарі лікарів лікарям лікарів лікарями лікарях',
  '^рік': 'рік року року рік роком році роки років рокам роки роками роках',
  '^річ': 'річ речі речі річ річчю речі речі речей речам речі речами речах',
  '^стіл':
    'стіл стола столу стіл столом столі столи столів столам столи столами столах',
  '^тиждень':
    'тиждень тижня тижню тиждень тижнем тижні тижні тижнів тижням тижні тижнями тижнях',
  ...createUnpredictableRows(`
    ʼя ’я аа ао стя сся ччя стаття повітря кошеня ^гість ^кров ^любов ^сон вітер
    четвер цукор майстер янин ндар одар укар ухар`),
};

// A hard consonant after a vowel other than і, which would alternate.
const HARD_STEM = /([аеєиоуяю][^аеиіоуяю]*|ін)[бвдзлмнпрстф]$/;
const HARD_STEM_ENDINGS = '- у у - ом і и ів ам и ами ах';

// Concrete things take the genitive in -а, as people do.
const GENITIVE_IN_A =
  /([иаяу]к|ловік|бус|фон|метр|грам|ютер|візор|паспорт|документ|цент|лист|зуб|квиток|садок|замок|шматок|відсоток|подарунок|понеділок|вівторок)$/;

// A genitive plural with no ending may need a vowel here: "сестра", "сестер".
const FINAL_CLUSTER = /[^аеєиіїоуюя][вклнрц]ь?$/;

const INDECLINABLE_NOUNS = createWordSet(
  'євро кіно метро радіо фото відео піаніно таксі спа',
);
const MASCULINE_NOUN = /^(батько|тато|дядько|хто|ніхто|хтось|гість)$/;
const FEMININE_NOUN =
  /([ая]|ість|^мати|^ніч|^річ|^осінь|^сіль|^любов|^відповідь|^подорож|^зустріч)$/;
const NEUTER_NOUN = /([оеє]|ння|ття|^імʼя|^щось)$/;

function getNounGender(noun) {
  if (MASCULINE_NOUN.test(noun)) return 'masculine';
  if (NEUTER_NOUN.test(noun) || INDECLINABLE_NOUNS.has(noun)) return 'neuter';
  if (FEMININE_NOUN.test(noun)) return 'feminine';
  return /^\p{Ll}.*[иі]$/u.test(noun) ? 'plural' : 'masculine';
}

/** Returns undefined for a noun whose class or stem is not predictable. */
function declineNoun(noun, agreement) {
  if (INDECLINABLE_NOUNS.has(noun)) return undefined;
  if (/...ий$/.test(noun)) return inflectAdjective(noun, agreement);
  const caseName = getSurfaceCase(agreement);
  const isPlural = agreement.number === 'plural';
  const column = getCaseIndex(caseName) + (isPlural ? SLAVIC_CASES.length : 0);
  const rows = HARD_STEM.test(noun)
    ? {...createClassRows(noun.at(-1), '', HARD_STEM_ENDINGS), ...NOUN_ENDINGS}
    : NOUN_ENDINGS;
  const form = replaceEnding(noun, rows, column);
  if (!form || caseName !== 'genitive') return form;
  if (isPlural) return FINAL_CLUSTER.test(form) ? undefined : form;
  return agreement.isAnimate || GENITIVE_IN_A.test(noun)
    ? form.replace(/у$/, 'а')
    : form;
}

export const UKRAINIAN_NOMINALS = createNominalInflector({
  isAdjective: word => /(ий|[^и]н[аеі]|ьк[аеі]|[ое]в[аеі]|ч[аеі])$/.test(word),
  toMasculine: adjective => adjective.replace(/[аеі]$/, 'ий'),
  inflectModifier: inflectUkrainianModifier,
  getNounGender,
  declineNoun,
  comparativeAdverb: 'більш',
});
