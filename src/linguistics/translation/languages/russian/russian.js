import {splitWords} from '../../../tables.js';
import {COMPLEMENT_SLOTS, EAST_SLAVIC} from '../east-slavic/eastSlavic.js';
import {createQuantifierRule} from '../east-slavic/nominals.js';
import {transliterateName} from '../east-slavic/transliterateName.js';
import {createPrepositionRule} from '../inflection.js';
import {RUSSIAN_NOMINALS} from './russianNominals.js';
import {RUSSIAN_VERBS} from './russianVerbs.js';

// "ли" (whether) follows the verb: "хочет ли он".
const WHETHER_ORDER = splitWords(
  `opener questionWord negationPrefix finite questionParticle topic subject time adverb ${COMPLEMENT_SLOTS}`,
);

const isWhetherClause = ({type, phrases}) =>
  type !== 'question' && phrases.some(({slot}) => slot === 'questionParticle');

const NAME_LETTERS = {i: 'и', õ: 'ы', ö: 'ё', je: 'е', '^e': 'э', '^ä': 'э'};

export const RUSSIAN = {
  ...EAST_SLAVIC,
  lang: 'ru',
  pronouns: {
    mina: 'я меня мне меня мной мне',
    sina: 'ты тебя тебе тебя тобой тебе',
    tema: 'он/она его/её ему/ей его/её им/ей нём/ней',
    meie: 'мы нас нам нас нами нас',
    teie: 'вы вас вам вас вами вас',
    nemad: 'они их им их ими них',
    see: 'это этого этому это этим этом',
    need: 'эти их им их ими них',
    kes: 'кто кого кому кого кем ком',
    mis: 'что чего чему что чем чём',
    keegi: 'кто-то кого-то кому-то кого-то кем-то ком-то',
    miski: 'что-то чего-то чему-то что-то чем-то чём-то',
    nobody: 'никто никого никому никого никем никого',
    nothing: 'ничто ничего ничему ничего ничем ничего',
    ise: 'сам себя себе себя собой себе',
    everyone: 'все всех всем всех всеми всех',
    everything: 'всё всего всему всё всем всём',
  },
  verbRelations: {
    ехать: {means: 'на+pre'},
    помогать: {object: '+dat'},
    спрашивать: {fromPerson: 'у+gen'},
  },
  getSlotOrder: clause =>
    isWhetherClause(clause) ? WHETHER_ORDER : EAST_SLAVIC.getSlotOrder(),
  ...RUSSIAN_VERBS,
  ...RUSSIAN_NOMINALS,
  getPrepositionCase: createPrepositionRule('genitive', {
    accusative: 'назад, через',
    dative: 'благодаря, к, по',
    instrumental: 'в связи с, вместе с, между, над, перед, рядом с',
    'instrumental accusative': 'за, под',
    'locative accusative': 'в, на',
    prepositional: 'о',
  }),
  postpositions: ['назад'],
  applyQuantifier: createQuantifierRule({case: 'genitive', number: 'singular'}),
  adaptPronounToPreposition: text => text.replace(/(^|\/)(?=[еи])/g, '$1н'),
  spellName: name => transliterateName(name, NAME_LETTERS),
  applySoundChanges: text =>
    text
      .replace(/(^| )([кс]) (?=мн[ео]й?( |$))/g, '$1$2о ')
      .replace(/(^| )([вс]) (?=\2[^аеёиоуыэюя])/g, '$1$2о ')
      .replace(/(^| )о мне/g, '$1обо мне')
      .replace(/(^| )о (?=[аиоуэ])/g, '$1об '),
};
