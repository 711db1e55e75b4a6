import {useQueries} from '@tanstack/react-query';
import {useServices} from '../../services/hooks/index.js';
import {REQUEST_PRIORITY} from '../../services/http/requestPriority.js';
import {useTranslationLang} from '../../store/StoresContext.js';

// Loading all ten cards at once would exhaust the request rate limit, and delay
// the first card whenever it needs a second lookup for its definition.
const LOOKAHEAD_CARD_COUNT = 2;

/** Returns the query of the card of words[cardIndex], and loads the next cards meanwhile. */
export function useCardQuery(words, cardIndex) {
  const {learning} = useServices();
  const lang = useTranslationLang();
  const upcomingWords = words.slice(
    cardIndex,
    cardIndex + 1 + LOOKAHEAD_CARD_COUNT,
  );

  const [cardQuery] = useQueries({
    queries: upcomingWords.map((word, offset) => ({
      queryKey: ['card', word.wordId, lang],
      queryFn: ({signal}) =>
        learning.loadCard(word, {
          lang,
          signal,
          priority: REQUEST_PRIORITY.interactive - offset,
        }),
    })),
  });
  return cardQuery;
}
