import {isModifier} from '../../analysis/readings.js';
import {parseMorphCode} from '../../morphCodes.js';
import {findMatchingRule, getEntry} from '../tables.js';
import {
  hasLemma,
  isAdjective,
  isComparative,
  isInfinitive,
  isNumeral,
  isPersonalPronoun,
  isTimeUnit,
} from './wordClasses.js';

const isNegated = ({clause}) =>
  Boolean(clause.verb?.isNegative) ||
  clause.words.some(word => word.lemma === 'mitte');

const followsTimeUnit = ({previous}) =>
  Boolean(previous) && (isTimeUnit(previous) || previous.lemma === 'aeg');

const hasAntecedent = ({previous, wordsBefore, clause}) =>
  !previous && Boolean(clause.previous) && wordsBefore.at(-1).pos === 'noun';

const followsPossessive = ({previous}) =>
  previous?.case === 'genitive' && isPersonalPronoun(previous);

const isUnmodified = ({previous}) =>
  !previous ||
  !(
    isModifier(previous) ||
    previous.lemma === 'oma' ||
    followsPossessive({previous})
  );

const countsPlural = ({clause}) =>
  clause.words.some(
    word => word.case === 'partitive' && word.number === 'plural',
  );

/**
 * Function words whose translation depends on their neighbours, as
 * lemma -> concept -> condition. The first concept that applies is used, and
 * each language's table translates it. "omitted" has no translation.
 */
const CONCEPT_RULES = {
  kui: {
    // suurem kui (bigger than)
    than: ({wordsBefore, previous, clause}) =>
      (Boolean(previous) || !clause.followsPunctuation) &&
      wordsBefore.slice(-3).some(isComparative),
    // nii suur kui (as big as)
    as: ({wordsBefore}) => hasLemma(wordsBefore.at(-2), 'nii', 'sama'),
    // kui vana (how old)
    how: ({previous, next}) =>
      !previous &&
      Boolean(next) &&
      (isAdjective(next) ||
        hasLemma(next, 'palju', 'kaua', 'tihti', 'kaugel', 'kiiresti')),
    // kui ma tulin (when I came)
    when: ({clause}) =>
      clause.verb?.tense === 'past' && clause.verb.mood === 'indicative',
  },
  palju: {
    // kui palju lapsi (how many children)
    howMany: context =>
      hasLemma(context.previous, 'kui') && countsPlural(context),
    howMuch: ({previous}) => hasLemma(previous, 'kui'),
    many: countsPlural,
    // palju aega (much time), palju parem (much better)
    much: ({next}) => Boolean(next?.case),
  },
  // Mitu last teil on? (How many children do you have?)
  mitu: {howMany: ({previous, clause}) => !previous && clause.isInQuestion},
  et: {
    // et õppida (in order to learn)
    inOrderTo: ({clause}) => !clause.verb && clause.words.some(isInfinitive),
    // et ta tuleks (so that he would come)
    soThat: ({clause}) =>
      clause.verb?.mood === 'conditional' &&
      !hasLemma(clause.verb.main, 'pidama', 'võima'),
  },
  // sama vana kui (as old as)
  sama: {
    equally: ({next, clause}) =>
      Boolean(next) &&
      isAdjective(next) &&
      clause.words.some(word => word.lemma === 'kui'),
  },
  // Ei, aitäh. (No, thank you.)
  ei: {no: ({clause}) => !clause.verb},
  // ei tea mitte midagi (knows nothing at all)
  mitte: {
    omitted: ({next}) => hasLemma(next, 'keegi', 'miski', 'kunagi', 'kuskil'),
  },
  // Kõik on hästi (everything is fine), kõik tulid (everyone came)
  kõik: {
    everyone: ({word, next, clause}) =>
      !next?.case &&
      (word.number === 'plural' ||
        (word.case === 'nominative' &&
          clause.verb?.number === 'plural' &&
          clause.verb.person === 3)),
    everything: ({next}) => !next?.case,
  },
  // ei näe kedagi (sees nobody)
  keegi: {nobody: isNegated},
  miski: {nothing: isNegated},
  kunagi: {never: isNegated},
  kuskil: {nowhere: isNegated},
  veel: {
    // ei ole veel (not yet)
    yet: isNegated,
    // veel kohvi (more coffee)
    more: ({next}) => !next || next.case === 'partitive',
  },
  // vaid üks (only one); after a comma "vaid" is "but"
  vaid: {only: ({previous}) => Boolean(previous)},
  // 1990. aastal (in 1990)
  aasta: {calendarYear: ({previous}) => /^\d{4}$/.test(previous?.surface)},
  // 25 aastat vana (25 years old)
  vana: {
    old: ({previous}) => previous?.case === 'partitive' && isTimeUnit(previous),
  },
  // Ega sa ei tea? (Do you not know?)
  ega: {
    questionParticle: ({previous, clause}) => !previous && clause.isInQuestion,
  },
  // pool kaheksa (half past seven)
  pool: {
    halfHourBefore: ({next}) =>
      Boolean(next) && isNumeral(next) && next.case === 'nominative',
  },
  // Mis kell sa tuled? (At what time do you come?)
  kell: {
    atWhatTime: ({previous, clause}) =>
      hasLemma(previous, 'mis') && !hasLemma(clause.verb?.main, 'olema'),
  },
  // kodus (at home), koju (homewards)
  kodu: {
    atHome: context =>
      context.word.case === 'inessive' && isUnmodified(context),
    homeward: context =>
      context.word.case === 'shortIllative' && isUnmodified(context),
  },
  // eesti keel (Estonian), where English needs no word for "language"
  keel: {
    namedLanguage: ({previous}) =>
      previous?.wordClass === 'indeclinable' && isAdjective(previous),
  },
  // kuni 50% (up to 50%)
  kuni: {upTo: ({next}) => Boolean(next?.textAfter)},
  // tunni pärast (in an hour)
  pärast: {
    afterPeriod: context =>
      context.word.position === 'postposition' && followsTimeUnit(context),
  },
  // kümne päeva jooksul (within ten days)
  jooksul: {within: ({wordsBefore}) => wordsBefore.slice(-2).some(isNumeral)},
  // linn, mis... (the town that...)
  mis: {which: hasAntecedent},
  kes: {who: hasAntecedent},
  // minu oma auto, minu enda auto (my own car)
  oma: {own: followsPossessive},
  ise: {own: followsPossessive},
};

// With these concepts a declinable word is translated as a fixed adverb.
const ADVERB_CONCEPTS = [
  'atHome',
  'atWhatTime',
  'equally',
  'halfHourBefore',
  'homeward',
];

/** Sets concept on each word of clause that a rule applies to. */
export function markConcepts(clause) {
  const {words} = clause;
  words.forEach((word, index) => {
    const rules = getEntry(CONCEPT_RULES, word.lemma);
    if (!rules) return;
    word.concept = findMatchingRule(rules, {
      word,
      clause,
      previous: words[index - 1],
      next: words[index + 1],
      wordsBefore: [
        ...(clause.previous?.words ?? []),
        ...words.slice(0, index),
      ],
    });
    if (ADVERB_CONCEPTS.includes(word.concept)) {
      Object.assign(word, parseMorphCode(null), {pos: 'adverb'});
    }
    if (['which', 'who'].includes(word.concept)) {
      word.antecedent = clause.previous.words.at(-1);
      word.antecedent.hasRelativeClause = true;
    }
  });
}
