import {useQuery} from '@tanstack/react-query';
import {useId} from 'react';
import {useServices} from '../../services/hooks/index.js';
import {getAllReviews} from '../../store/learning/createLearningStores.js';
import {useStores, useTranslationLang} from '../../store/StoresContext.js';

/** Returns the query that selects the words of one session, once per mount. */
export function useSessionWords({deck, level}) {
  const {learning} = useServices();
  const stores = useStores();
  const lang = useTranslationLang();
  const sessionId = useId();

  function selectWords() {
    const options = {reviews: getAllReviews(stores.learning), lang};
    if (deck === 'level') {
      return learning.selectLevelSessionWords(level, options);
    }
    const favorites = stores.favorites
      .getState()
      .words.filter(({cefr}) => !level || cefr === level);
    return learning.selectSessionWords(favorites, options);
  }

  return useQuery({
    queryKey: ['sessionWords', sessionId],
    queryFn: selectWords,
  });
}
