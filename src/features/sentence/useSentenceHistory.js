import {useEffect, useRef} from 'react';
import {useStores} from '../../store/StoresContext.js';

/** Records one history entry and one action per opened text. result may be undefined. */
export function useSentenceHistory(text, result) {
  const {history, activity, settings} = useStores();
  const entryIdRef = useRef(null);
  const expressionCount = result?.expressions.length ?? 0;

  useEffect(() => {
    const lang = settings.getState().translationLang;
    entryIdRef.current = history.getState().addSentence(text, {lang});
    activity.getState().recordActions();
  }, [text, history, activity, settings]);

  useEffect(() => {
    if (expressionCount > 0) {
      history.getState().updateEntry(entryIdRef.current, {expressionCount});
    }
  }, [expressionCount, history]);
}
