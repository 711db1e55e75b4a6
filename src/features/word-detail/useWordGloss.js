import {useQuery} from '@tanstack/react-query';
import {buildGlosses, pickGloss} from '../../linguistics/glosses.js';
import {useServices} from '../../services/hooks/index.js';
import {REQUEST_PRIORITY} from '../../services/http/requestPriority.js';
import {useTranslationLang} from '../../store/StoresContext.js';

/** Returns {gloss, isLoading} for a word, from its senses or else the dictionary. */
export function useWordGloss({wordId, lemma, senses = []}) {
  const {dictionary} = useServices();
  const lang = useTranslationLang();

  const {data: glosses, isLoading} = useQuery({
    queryKey: ['wordDetail', 'glosses', wordId],
    queryFn: ({signal}) =>
      dictionary.getGlosses(
        {wordId, lemma},
        {signal, priority: REQUEST_PRIORITY.visible},
      ),
    enabled: Boolean(wordId) && senses.length === 0,
  });

  return {gloss: pickGloss(glosses ?? buildGlosses(senses), lang), isLoading};
}
