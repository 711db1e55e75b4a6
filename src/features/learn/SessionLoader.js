import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  ScreenScrollView,
  SessionHeader,
  StateView,
} from '../../components/index.js';
import FlashcardSession from './FlashcardSession.js';
import FlashcardSkeleton from './FlashcardSkeleton.js';
import {useSessionWords} from './useSessionWords.js';

/** Selects the words of one session and runs it, or explains why it cannot start. */
const SessionLoader = ({deck, level, onRepeat, onClose}) => {
  const {t} = useTranslation('learn');
  const {
    data: words,
    error,
    isPending,
    refetch,
  } = useSessionWords({deck, level});

  if (words?.length > 0) {
    return (
      <FlashcardSession
        words={words}
        deckLevel={deck === 'level' ? level : null}
        onRepeat={onRepeat}
        onClose={onClose}
      />
    );
  }

  return (
    <>
      <SessionHeader onClose={onClose} />
      {isPending ? (
        <FlashcardSkeleton />
      ) : (
        <ScreenScrollView>
          {error ? (
            <ErrorState
              errorKind={error.kind}
              onRetry={refetch}
              {...(error.kind === 'offline' && {message: t('noSavedCards')})}
            />
          ) : (
            <StateView
              icon="star-outline"
              title={t('emptyDeck.title')}
              message={t('emptyDeck.message')}
              action={{label: t('common:done'), onPress: onClose}}
            />
          )}
        </ScreenScrollView>
      )}
    </>
  );
};

export default SessionLoader;
