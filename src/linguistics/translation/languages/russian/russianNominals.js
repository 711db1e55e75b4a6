import RussianNouns from 'russian-nouns-js';
import {createWordSet, getOwnValue} from '../../../tables.js';
import {
  createModifierInflector,
  createNominalInflector,
} from '../east-slavic/nominals.js';
import {createClassRows} from '../inflection.js';

const inflectAdjective = createModifierInflector({
  ый: 'ый ого ому ый ым ом | ая ой ой ую ой ой | ое ого ому ое ым ом | ые ых ым ые ыми ых',
  ой: 'ой ого ому ой ым ом | ая ой ой ую ой ой | ое ого ому ое ым ом | ые ых ым ые ыми ых',
  ий: 'ий его ему ий им ем | яя ей ей юю ей ей | ее его ему ее им ем | ие их им ие ими их',
  кий: 'кий кого кому кий ким ком | кая кой кой кую кой кой | кое кого кому кое ким ком | кие ких ким кие кими ких',
  '^мой':
    'мой моего моему мой моим моём | моя моей моей мою моей моей | моё моего моему моё моим моём | мои моих моим мои моими моих',
  '^твой':
    'твой твоего твоему твой твоим твоём | твоя твоей твоей твою твоей твоей | твоё твоего твоему твоё твоим твоём | твои твоих твоим твои твоими твоих',
  '^свой':
    'свой своего своему свой своим своём | своя своей своей свою своей своей | своё своего своему своё своим своём | свои своих своим свои своими своих',
  аш: 'аш ашего ашему аш ашим ашем | аша ашей ашей ашу ашей ашей | аше ашего ашему аше ашим ашем | аши аших ашим аши ашими аших',
  '^этот':
    'этот этого этому этот этим этом | эта этой этой эту этой этой | это этого этому это этим этом | эти этих этим эти этими этих',
  '^тот':
    'тот того тому тот тем том | та той той ту той той | то того тому то тем том | те тех тем те теми тех',
  '^весь':
    'весь всего всему весь всем всём | вся всей всей всю всей всей | всё всего всему всё всем всём | все всех всем все всеми всех',
  '^один':
    'один одного одному один одним одном | одна одной одной одну одной одной | одно одного одному одно одним одном | одни одних одним одни одними одних',
  тий: 'тий тьего тьему тий тьим тьем | тья тьей тьей тью тьей тьей | тье тьего тьему тье тьим тьем | тьи тьих тьим тьи тьими тьих',
  '^чей': 'чей | чья | чьё | чьи',
  '^два': 'два двух двум два двумя двух | две двух двум две двумя двух',
  '^три': 'три трёх трём три тремя трёх',
  '^четыре': 'четыре четырёх четырём четыре четырьмя четырёх',
  ...createClassRows('^пят ^шест ^сем ^девят ^десят дцат', 'ь', 'ь и и ь ью и'),
});

/** Applies the spelling rules of endings after г, к, х, ж, ч, ш and щ. */
const respellEndings = text =>
  text
    .replace(/([гкхжчшщ])ы/g, '$1и')
    .replace(/([гхжчшщ])яя/g, '$1ая')
    .replace(/([гхжчшщ])юю/g, '$1ую')
    .replace(/([гх])е(го|му|[ейм])$/, '$1о$2');

function inflectRussianModifier(text, agreement) {
  const form = respellEndings(inflectAdjective(text, agreement));
  // "Это хорошо", "Мне холодно": with no noun to describe, it is an adverb.
  const isAdverb = agreement.isImpersonal;
  return isAdverb ? form.replace(/(ое|(?<=ош)ее)$/, 'о') : form;
}

const INDECLINABLE_NOUNS = createWordSet(
  'евро кафе кино кофе меню метро пальто радио такси фото видео пианино интервью пюре шоссе спа какао мюсли',
);
const PLURAL_NOUN = /^[а-я].*([ыи]|ые)$/;
const MASCULINE_NOUN =
  /^(папа|дядя|дедушка|мужчина|юноша|коллега|кофе|кто|никто|кто-то|гость|дождь|путь|конь|огонь|рубль|корабль|контроль|пароль|король|руль|ноль|стиль|июнь|июль|апрель|картофель|спектакль|ансамбль|коктейль|алкоголь|шампунь|медведь|гусь|лось|лосось|зять)$|(тель|арь|брь|[^тчлсп]ень|биль|враль|валь)$/;
const NEUTER_NOUN = /([оеё]|^время|^имя)$/;

/** The ending shows the gender, except for the masculine nouns listed above. */
function getNounGender(noun) {
  if (MASCULINE_NOUN.test(noun)) return 'masculine';
  if (INDECLINABLE_NOUNS.has(noun)) return 'neuter';
  if (PLURAL_NOUN.test(noun)) return 'plural';
  if (NEUTER_NOUN.test(noun)) return 'neuter';
  return /[аяь]$/.test(noun) ? 'feminine' : 'masculine';
}

// Abbreviations, foreign words, and names such as Мари and Тарту.
const UNINFLECTED_WORD = /[^а-яё]$|^[А-Я].*[еиоуыэю]$|[ую]$|аа$|^огонь$/;

// Forms that russian-nouns-js gets wrong, and "лет", which counts years.
const CORRECTED_FORMS = {
  годов: 'лет',
  днов: 'дней',
  любови: 'любви',
  овощов: 'овощей',
  свиний: 'свиней',
  туфль: 'туфель',
};

// Built on first use, to keep it out of the app's launch.
let engine;

function declineNoun(noun, {case: caseName, number, gender, isAnimate}) {
  if (INDECLINABLE_NOUNS.has(noun) || UNINFLECTED_WORD.test(noun)) {
    return undefined;
  }
  // "наличные" (cash) is declined as an adjective.
  if (noun.endsWith('ые')) {
    return inflectAdjective(noun.replace(/е$/, 'й'), {
      case: caseName,
      number: 'plural',
      isAnimate,
    });
  }
  engine ??= new RussianNouns.Engine();
  const lemma = RussianNouns.createLemma({
    text: noun,
    animate: Boolean(isAnimate),
    ...(gender === 'plural'
      ? {pluraleTantum: true}
      : {gender: RussianNouns.Gender[gender.toUpperCase()]}),
  });
  const plural = number === 'plural' ? engine.pluralize(lemma)[0] : undefined;
  const [form] = engine.decline(
    lemma,
    RussianNouns.Case[caseName.toUpperCase()],
    plural,
  );
  return getOwnValue(CORRECTED_FORMS, form) ?? form;
}

export const RUSSIAN_NOMINALS = createNominalInflector({
  isAdjective: word => /..(ый|[кнчшщ]ий|ой|ая|яя|ое|ее|ые|кие)$/.test(word),
  toMasculine: adjective =>
    adjective.replace(/(яя|ее|ие)$/, 'ий').replace(/(ая|ое|ые)$/, 'ый'),
  inflectModifier: inflectRussianModifier,
  getNounGender,
  declineNoun,
  comparativeAdverb: 'более',
});
