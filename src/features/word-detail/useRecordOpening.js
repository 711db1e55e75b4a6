import {useEffect, useEffectEvent, useRef} from 'react';
import {useStores, useTranslationLang} from '../../store/StoresContext.js';

/**
 * Records one history entry, view and action for each word that is shown while
 * the component is mounted, and stores its level and glosses as they arrive.
 */
export function useRecordOpening(word, {direction = 'et-x', isLoaded}) {
  const {history, views, favorites, activity} = useStores();
  const lang = useTranslationLang();
  const historyIdsByWordId = useRef(new Map());

  const recordWord = useEffectEvent(({wordId, lemma, cefr, glosses}) => {
    const summary = {wordId, lemma, cefr, glosses};
    const historyId = historyIdsByWordId.current.get(wordId);
    if (historyId) {
      history.getState().updateEntry(historyId, {cefr, glosses});
      views.getState().updateWord(summary);
    } else {
      historyIdsByWordId.current.set(
        wordId,
        history.getState().addWord(summary, {direction, lang}),
      );
      views.getState().recordView(summary);
      activity.getState().recordActions();
    }
    // Before the entry arrives, a stored favorite may know more than word does.
    if (isLoaded) {
      favorites.getState().updateWord(summary);
    }
  });

  useEffect(() => {
    if (word.wordId !== null) {
      recordWord(word);
    }
  }, [word]);
}
