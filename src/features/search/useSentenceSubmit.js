import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useServices} from '../../services/hooks/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';

/**
 * Returns the action of the keyboard's search key, which calls onSentence if text
 * is a sentence. A word or a phrase with an entry keeps its rows on the screen.
 */
export function useSentenceSubmit(text, direction, onSentence) {
  const {search} = useServices();
  const lang = useTranslationLang();
  const {mutate, reset} = useMutation({
    mutationFn: () => search.isSentenceOnly(text, {lang, direction}),
  });

  // An edit withdraws a submission that still waits for the dictionary.
  useEffect(() => reset, [reset, text]);

  return () =>
    mutate(undefined, {
      onSuccess: isSentence => isSentence && onSentence(),
    });
}
