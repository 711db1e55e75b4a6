import {useIsFocused} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {
  useLevelIndexSnapshot,
  useServices,
} from '../../services/hooks/index.js';
import {getAllReviews} from '../../store/learning/createLearningStores.js';
import {useStores, useTranslationLang} from '../../store/StoresContext.js';

/** Caches the next cards of every level each time the calling screen gains focus. */
export function useCardPrefetch() {
  const {learning} = useServices();
  const stores = useStores();
  const lang = useTranslationLang();
  const isFocused = useIsFocused();
  const hasIndex = useLevelIndexSnapshot() !== null;

  useQuery({
    queryKey: ['cardPrefetch', lang],
    async queryFn({signal}) {
      await learning.prefetchCards({
        reviews: getAllReviews(stores.learning),
        lang,
        signal,
      });
      return null;
    },
    enabled: isFocused && hasIndex,
    staleTime: 0,
  });
}
