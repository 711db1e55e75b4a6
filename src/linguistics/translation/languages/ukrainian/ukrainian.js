import {getOwnValue} from '../../../tables.js';
import {EAST_SLAVIC} from '../east-slavic/eastSlavic.js';
import {createQuantifierRule} from '../east-slavic/nominals.js';
import {transliterateName} from '../east-slavic/transliterateName.js';
import {createPrepositionRule} from '../inflection.js';
import {UKRAINIAN_NOMINALS} from './ukrainianNominals.js';
import {UKRAINIAN_VERBS} from './ukrainianVerbs.js';

const PRONOUNS_AFTER_PREPOSITION = {'його/її': 'нього/неї', їх: 'них'};

const NAME_LETTERS = {i: 'і', õ: 'и', ö: 'е', je: 'є', '^ä': 'е'};

export const UKRAINIAN = {
  ...EAST_SLAVIC,
  lang: 'uk',
  pronouns: {
    mina: 'я мене мені мене мною мені',
    sina: 'ти тебе тобі тебе тобою тобі',
    tema: 'він/вона його/її йому/їй його/її ним/нею ньому/ній',
    meie: 'ми нас нам нас нами нас',
    teie: 'ви вас вам вас вами вас',
    nemad: 'вони їх їм їх ними них',
    see: 'це цього цьому це цим цьому',
    need: 'ці їх їм їх ними них',
    kes: 'хто кого кому кого ким кому',
    mis: 'що чого чому що чим чому',
    keegi: 'хтось когось комусь когось кимось комусь',
    miski: 'щось чогось чомусь щось чимось чомусь',
    nobody: 'ніхто нікого нікому нікого ніким нікому',
    nothing: 'ніщо нічого нічому нічого нічим нічому',
    ise: 'сам себе собі себе собою собі',
    everyone: 'усі усіх усім усіх усіма усіх',
    everything: 'усе усього усьому усе усім усьому',
  },
  verbRelations: {
    допомагати: {object: '+dat'},
    дякувати: {object: '+dat'},
    питати: {fromPerson: 'у+gen'},
  },
  ...UKRAINIAN_VERBS,
  ...UKRAINIAN_NOMINALS,
  toSuperlative: comparative =>
    comparative.replace(/^(більш |\S+[шщ]ий$)/, 'най$1'),
  getPrepositionCase: createPrepositionRule('genitive', {
    accusative: 'о, об, про, тому, через',
    dative: 'завдяки',
    instrumental: 'між, над, перед, поруч із, разом із, у звʼязку з',
    'instrumental accusative': 'за, під',
    prepositional: 'по',
    'prepositional accusative': 'на, у',
  }),
  postpositions: ['тому'],
  applyQuantifier: createQuantifierRule({number: 'plural'}),
  adaptPronounToPreposition: text =>
    getOwnValue(PRONOUNS_AFTER_PREPOSITION, text) ?? text,
  spellName: name => transliterateName(name, NAME_LETTERS),
  applySoundChanges: text =>
    text
      .replace(/(^| )у (?=[аеєіїоуюя])/gi, '$1в ')
      .replace(/(^| )з (?=мною|[зсш][^аеєиіїоуюя])/g, '$1зі ')
      .replace(/([аиіо]) би( |$)/g, '$1 б$2'),
};
