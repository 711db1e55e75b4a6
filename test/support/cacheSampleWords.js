import {getSampleWord} from '../../dev/sample-dictionary/getSampleWord.js';

/** Looks up the forms and glosses of each lemma, so that it is available offline. */
export async function cacheSampleWords(dictionary, lemmas) {
  for (const lemma of lemmas) {
    const word = getSampleWord(lemma);
    await dictionary.getParadigm(word.wordId);
    await dictionary.getGlosses(word);
  }
}
