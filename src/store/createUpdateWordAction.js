import {shallow} from 'zustand/vanilla/shallow';

/**
 * Returns the action that refreshes the level and glosses of a stored word.
 * It writes nothing if the word is absent or unchanged.
 */
export function createUpdateWordAction(set, get) {
  return ({wordId, cefr, glosses}) => {
    const {words} = get();
    const word = words.find(other => other.wordId === wordId);
    if (word && (word.cefr !== cefr || !shallow(word.glosses, glosses))) {
      set({
        words: words.map(other =>
          other === word ? {...word, cefr, glosses} : other,
        ),
      });
    }
  };
}
