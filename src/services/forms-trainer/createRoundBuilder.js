import {getAskableFormCodes} from '../../linguistics/forms-trainer/getAskableFormCodes.js';
import {shuffleItems} from '../learning/shuffleItems.js';

export const ROUND_LENGTH = 10;

/**
 * Collects the prompts of one round. A word is {wordId, lemma, forms, glosses,
 * missedFormCode?}, and a prompt is a word with the formCode to ask for.
 */
export function createRoundBuilder({kind, level, random}) {
  let prompts = [];

  const isFull = () => prompts.length === ROUND_LENGTH;

  const countPrompts = formCode =>
    prompts.filter(prompt => prompt.formCode === formCode).length;

  const hasPrompt = (wordId, formCode) =>
    prompts.some(
      prompt => prompt.wordId === wordId && prompt.formCode === formCode,
    );

  /** Prefers the missed form, then the form that the round has asked for least. */
  function chooseFormCode(word) {
    const formCodes = getAskableFormCodes(word, {kind, level}).filter(
      code => !hasPrompt(word.wordId, code),
    );
    if (formCodes.includes(word.missedFormCode)) {
      return word.missedFormCode;
    }
    const minCount = Math.min(...formCodes.map(countPrompts));
    return shuffleItems(formCodes, random).find(
      code => countPrompts(code) === minCount,
    );
  }

  /** Adds one prompt for each word that has a form left to ask for. */
  function addWords(words) {
    for (const word of words) {
      const formCode = chooseFormCode(word);
      if (formCode && !isFull()) {
        prompts = [...prompts, {...word, formCode}];
      }
    }
  }

  /** Fills a round that ran out of words with other forms of the same words. */
  function repeatWords() {
    const words = prompts;
    let previousLength;
    do {
      previousLength = prompts.length;
      addWords(words);
    } while (prompts.length > previousLength);
  }

  return {
    addWords,
    repeatWords,
    isFull,
    hasWord: wordId => prompts.some(prompt => prompt.wordId === wordId),
    getPrompts: () => prompts,
  };
}
