import {useState} from 'react';
import {SessionHeader} from '../../components/index.js';
import {useServices} from '../../services/hooks/index.js';
import {useStores} from '../../store/StoresContext.js';
import CardFailure from './CardFailure.js';
import Flashcard from './Flashcard.js';
import FlashcardSkeleton from './FlashcardSkeleton.js';
import {playAnswerHaptics} from './playAnswerHaptics.js';
import {recordAnswer} from './recordAnswer.js';
import SessionSummary from './SessionSummary.js';
import {useCardQuery} from './useCardQuery.js';
import {useLevelProgress} from './useLevelProgress.js';

/** Shows the card of each word, then the summary. deckLevel is null for favorites. */
const FlashcardSession = ({words, deckLevel, onRepeat, onClose}) => {
  const services = useServices();
  const stores = useStores();
  const [cardIndex, setCardIndex] = useState(0);
  const [answers, setAnswers] = useState([]);
  const [initialProgress] = useState(useLevelProgress());
  const cardQuery = useCardQuery(words, cardIndex);

  if (cardIndex === words.length) {
    return (
      <>
        <SessionHeader onClose={onClose} />
        <SessionSummary
          answers={answers}
          deckLevel={deckLevel}
          initialProgress={initialProgress}
          onRepeat={onRepeat}
          onDone={onClose}
        />
      </>
    );
  }

  const {data: card, error, isPending, refetch} = cardQuery;
  const isLastCard = cardIndex === words.length - 1;
  const showNextCard = () => setCardIndex(cardIndex + 1);
  const showSummary = () => setCardIndex(words.length);

  function handleAnswer(isKnown) {
    const answer = {card, isKnown};
    playAnswerHaptics(isKnown);
    recordAnswer(answer, services, stores);
    setAnswers([...answers, answer]);
    showNextCard();
  }

  return (
    <>
      <SessionHeader
        step={cardIndex + 1}
        stepCount={words.length}
        onClose={onClose}
      />
      {isPending && <FlashcardSkeleton />}
      {card && (
        <Flashcard key={cardIndex} card={card} onAnswer={handleAnswer} />
      )}
      {error && (
        <CardFailure
          errorKind={error.kind}
          onRetry={refetch}
          onSkip={isLastCard ? null : showNextCard}
          onFinish={answers.length > 0 ? showSummary : null}
        />
      )}
    </>
  );
};

export default FlashcardSession;
