import {CEFR_LEVELS} from '../../linguistics/levels.js';
import {interleaveLists} from './interleaveLists.js';
import {buildItemLists, ITEMS_PER_LEVEL} from './placementItems.js';
import {shuffleItems} from './shuffleItems.js';

const TESTED_PARTS_OF_SPEECH = ['noun', 'verb', 'adjective'];
// Three windows of the request rate limit.
const MAX_LOOKUP_COUNT = 48;
// The surplus replaces words with no translation and serves as distractors.
const LOOKUPS_PER_MISSING_ITEM = 2;

/** Returns a random sample of levelWords in which the parts of speech alternate. */
function sampleCandidates(levelWords, random) {
  return interleaveLists(
    TESTED_PARTS_OF_SPEECH.map(pos =>
      shuffleItems(
        levelWords.filter(word => word.pos === pos),
        random,
      ).slice(0, MAX_LOOKUP_COUNT),
    ),
  );
}

/** Removes and returns the next words to look up, for the levels that lack items. */
function takeBatch(candidateLists, itemLists) {
  return interleaveLists(
    candidateLists.map((candidates, levelRank) => {
      const missingItemCount = ITEMS_PER_LEVEL - itemLists[levelRank].length;
      return candidates.splice(0, missingItemCount * LOOKUPS_PER_MISSING_ITEM);
    }),
  );
}

/**
 * Returns the items of a placement test over levelWords, with levels
 * interleaved, or null if too few words have a translation. loadSenses(word) is
 * called at most MAX_LOOKUP_COUNT times. Failed lookups are tolerated as long
 * as the other words make a complete test.
 */
export async function loadPlacementItems({
  levelWords,
  lang,
  loadSenses,
  random,
}) {
  const candidateLists = CEFR_LEVELS.map(level =>
    sampleCandidates(
      levelWords.filter(({cefr}) => cefr === level),
      random,
    ),
  );
  const loadWord = async word => ({...word, senses: await loadSenses(word)});
  const results = [];
  let itemLists = CEFR_LEVELS.map(() => []);

  while (itemLists.some(items => items.length < ITEMS_PER_LEVEL)) {
    const failure = results.find(({status}) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
    const batch = takeBatch(candidateLists, itemLists).slice(
      0,
      MAX_LOOKUP_COUNT - results.length,
    );
    if (batch.length === 0) {
      return null;
    }
    results.push(...(await Promise.allSettled(batch.map(loadWord))));
    const words = results.flatMap(({value}) => value ?? []);
    itemLists = buildItemLists(words, lang, random);
  }
  return interleaveLists(itemLists);
}
