import {isTimeSpan, isTimeUnit} from '../../analysis/nounClasses.js';
import {isAdjective, isNoun, isNumeral} from '../../analysis/readings.js';
import {
  hasLemma,
  isComparative,
  isInfinitive,
  isPersonalPronoun,
  isYear,
} from './wordClasses.js';

const isNegated = ({clause}) =>
  Boolean(clause.verb?.isNegative) ||
  clause.words.some(word => word.lemma === 'mitte');

const hasAntecedent = ({previous, wordsBefore, clause}) =>
  !previous && Boolean(clause.previous) && wordsBefore.at(-1).pos === 'noun';

export const followsPossessive = ({previous}) =>
  previous?.case === 'genitive' && isPersonalPronoun(previous);

const opensClause = ({previous, clause}) => !previous && Boolean(clause.verb);

const isRange = word => /^[\d.:]+[-–][\d.:]+$/.test(word.lemma);

const countsPlural = ({clause}) =>
  clause.words.some(
    word => word.case === 'partitive' && word.number === 'plural',
  );

/**
 * Function words whose translation depends on their neighbours, as
 * lemma -> concept -> condition. The first concept that applies is used.
 */
export const CONCEPT_RULES = {
  // nii ema kui ka isa (both mother and father)
  nii: {
    both: ({word, next, clause: {words}}) => {
      const index = words.findLastIndex(other => other.lemma === 'kui');
      return (
        index > words.indexOf(word) + 1 &&
        (isNoun(next) || hasLemma(words[index + 1], 'ka'))
      );
    },
  },
  ka: {omitted: ({previous}) => previous?.concept === 'asWellAs'},
  kui: {
    asWellAs: ({wordsBefore}) =>
      wordsBefore.some(({concept}) => concept === 'both'),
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
  aasta: {calendarYear: ({previous}) => isYear(previous)},
  // 25 aastat vana (25 years old)
  vana: {
    old: ({previous}) => previous?.case === 'partitive' && isTimeUnit(previous),
  },
  // Ega sa ei tea? (Do you not know?)
  ega: {
    questionParticle: context =>
      opensClause(context) && context.clause.isInQuestion,
    // on haige ega tule (is ill and does not come)
    and: opensClause,
  },
  // kord kuus (once a month)
  kord: {
    once: ({word, previous, next}) =>
      word.case === 'nominative' &&
      isTimeUnit(next) &&
      !hasLemma(previous, 'üks'),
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
    // kella kuueks (by six), enne kella 12 (before 12)
    omitted: ({previous, next}) =>
      Boolean(next) &&
      isNumeral(next) &&
      (previous?.position === 'preposition' ||
        isRange(next) ||
        ![null, 'nominative', 'genitive'].includes(next.case)),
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
    afterPeriod: ({word, previous}) =>
      word.position === 'postposition' && isTimeSpan(previous),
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

/** The same for words with digits, as concept -> condition. */
export const NUMBER_CONCEPT_RULES = {
  // kella 9-15 (from 9 to 15)
  timeRange: ({word, previous}) => hasLemma(previous, 'kell') && isRange(word),
  // 5-aastane (5-year-old)
  yearsOld: ({word}) => /^\d+-aastane$/.test(word.lemma),
};
