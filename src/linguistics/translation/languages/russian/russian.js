import {createConstructions} from '../east-slavic/createConstructions.js';
import {createQuantifierRule, SLAVIC_CASES} from '../east-slavic/nominals.js';
import {transliterateName} from '../east-slavic/transliterateName.js';
import {createPrepositionRule, parseSlotOrder} from '../inflection.js';
import {inflectRussianModifier, RUSSIAN_NOUNS} from './russianNominals.js';
import {RUSSIAN_VERBS} from './russianVerbs.js';

const COMPLEMENTS = 'main causee predicate infinitive pronoun object rest';
const SLOT_ORDER = parseSlotOrder(
  `opener questionParticle questionWord topic subject time adverb negationPrefix finite ${COMPLEMENTS}`,
);
// "ли" (whether) follows the verb: "хочет ли он".
const WHETHER_ORDER = parseSlotOrder(
  `opener questionWord negationPrefix finite questionParticle topic subject time adverb ${COMPLEMENTS}`,
);

const isWhetherClause = ({type, phrases}) =>
  type !== 'question' && phrases.some(({slot}) => slot === 'questionParticle');

const NAME_LETTERS = {i: 'и', õ: 'ы', ö: 'ё', je: 'е', '^e': 'э', '^ä': 'э'};

export const RUSSIAN = {
  lang: 'ru',
  pronounCases: SLAVIC_CASES,
  pronouns: {
    mina: 'я меня мне меня мной мне',
    sina: 'ты тебя тебе тебя тобой тебе',
    tema: 'он/она его/её ему/ей его/её им/ей нём/ней',
    meie: 'мы нас нам нас нами нас',
    teie: 'вы вас вам вас вами вас',
    nemad: 'они их им их ими них',
    see: 'это этого этому это этим этом',
    need: 'эти этих этим эти этими этих',
    kes: 'кто кого кому кого кем ком',
    mis: 'что чего чему что чем чём',
    keegi: 'кто-то кого-то кому-то кого-то кем-то ком-то',
    miski: 'что-то чего-то чему-то что-то чем-то чём-то',
    nobody: 'никто никого никому никого никем никого',
    nothing: 'ничто ничего ничему ничего ничем ничего',
    ise: 'сам себя себе себя собой себе',
    kõik: 'все всех всем всё всеми всех',
  },
  possessives: {
    mina: 'мой',
    sina: 'твой',
    tema: 'его/её',
    meie: 'наш',
    teie: 'ваш',
    nemad: 'их',
    need: 'их',
    see: 'его',
    oma: 'свой',
    kes: 'чей',
  },
  determiners: {see: 'этот', need: 'этот', kõik: 'весь', mis: 'какой'},
  words: {
    afterPeriod: 'через',
    ago: 'назад',
    as: 'как',
    atClockTime: 'в',
    dummySubject: '',
    how: 'насколько',
    howMany: 'сколько',
    howMuch: 'сколько',
    inOrderTo: 'чтобы',
    many: 'много',
    more: 'ещё',
    much: 'много',
    never: 'никогда',
    no: 'нет',
    nobody: 'никто',
    nothing: 'ничто',
    nowhere: 'нигде',
    only: 'только',
    own: 'собственный',
    please: 'пожалуйста',
    questionParticle: '',
    soThat: 'чтобы',
    than: 'чем',
    when: 'когда',
    which: 'который',
    who: 'который',
    within: 'в течение',
    yet: 'ещё',
  },
  relations: {
    subject: ['', 'nominative'],
    predicate: ['', 'nominative'],
    object: ['', 'accusative'],
    indirectObject: ['', 'dative'],
    adverbial: ['', 'accusative'],
    result: ['', 'instrumental'],
    about: ['о', 'prepositional'],
    among: ['из', 'genitive'],
    as: ['как', 'nominative'],
    atPerson: ['у', 'genitive'],
    deadline: ['к', 'dative'],
    duration: ['', 'accusative'],
    forPeriod: ['на', 'accusative'],
    fromPerson: ['от', 'genitive'],
    in: ['в', 'locative'],
    inCyclicPeriod: ['', 'instrumental'],
    inPeriod: ['в', 'locative'],
    into: ['в', 'accusative'],
    means: ['', 'instrumental'],
    measured: ['', 'genitive'],
    of: ['', 'genitive'],
    off: ['с', 'genitive'],
    on: ['на', 'locative'],
    onDate: ['', 'genitive'],
    onDay: ['в', 'accusative'],
    onto: ['на', 'accusative'],
    ontoSurface: ['на', 'accusative'],
    outOf: ['из', 'genitive'],
    per: ['в', 'accusative'],
    purpose: ['для', 'genitive'],
    recipient: ['', 'dative'],
    since: ['с', 'genitive'],
    than: ['чем', 'nominative'],
    until: ['до', 'genitive'],
    with: ['с', 'instrumental'],
    without: ['без', 'genitive'],
  },
  verbRelations: {
    ехать: {means: ['на', 'prepositional']},
    помогать: {object: ['', 'dative']},
    спрашивать: {fromPerson: ['у', 'genitive']},
  },
  constructions: createConstructions({
    be: 'быть',
    can: 'мочь',
    knowHow: 'уметь',
    like: 'нравиться',
    must: 'должен',
    need: 'нужен',
    possible: 'можно',
  }),
  impersonalSubject: {number: 'plural'},
  negation: {negationPrefix: 'не'},
  getSlotOrder: clause =>
    isWhetherClause(clause) ? WHETHER_ORDER : SLOT_ORDER,
  ...RUSSIAN_VERBS,
  ...RUSSIAN_NOUNS,
  inflectModifier: inflectRussianModifier,
  derivations: {m: text => `более ${text}`, tu: text => `без: ${text}`},
  getPrepositionCase: createPrepositionRule(
    {
      благодаря: 'dative',
      в: 'locative accusative',
      'в связи с': 'instrumental',
      'вместе с': 'instrumental',
      за: 'instrumental accusative',
      к: 'dative',
      между: 'instrumental',
      на: 'locative accusative',
      над: 'instrumental',
      о: 'prepositional',
      перед: 'instrumental',
      по: 'dative',
      под: 'instrumental accusative',
      'рядом с': 'instrumental',
      через: 'accusative',
    },
    'genitive',
  ),
  applyQuantifier: createQuantifierRule({case: 'genitive', number: 'singular'}),
  adaptPronounToPreposition: text => text.replace(/(^|\/)(?=[еи])/g, '$1н'),
  spellName: name => transliterateName(name, NAME_LETTERS),
  applySoundChanges: text =>
    text
      .replace(/(^| )([кс]) (?=мн[ео]й?( |$))/g, '$1$2о ')
      .replace(/(^| )в (?=вт)/g, '$1во ')
      .replace(/(^| )о мне/g, '$1обо мне')
      .replace(/(^| )о (?=[аиоуэ])/g, '$1об '),
};
