import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Divider,
  InputDelayView,
  ScreenFooter,
  ScreenScrollView,
} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import CardAnswer from './CardAnswer.js';
import CardQuestion from './CardQuestion.js';

// The answer buttons appear where Reveal was.
const DOUBLE_TAP_INTERVAL_MS = 250;

const Flashcard = ({card, onAnswer}) => {
  const {t} = useTranslation('learn');
  const [isRevealed, setIsRevealed] = useState(false);
  const scrollRef = useRef(null);

  function revealAnswer() {
    setIsRevealed(true);
    // On a small screen or with large text, the answer starts out of view.
    scrollRef.current.scrollToEnd();
    AccessibilityInfo.announceForAccessibility(
      card.gloss?.text ?? t('card.noMeaning'),
    );
  }

  return (
    <>
      <ScreenScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <CardQuestion card={card} isRevealed={isRevealed} />
          <Divider />
          <CardAnswer
            card={card}
            isRevealed={isRevealed}
            onReveal={revealAnswer}
          />
        </Card>
      </ScreenScrollView>
      <ScreenFooter>
        {isRevealed ? (
          <InputDelayView
            delayMs={DOUBLE_TAP_INTERVAL_MS}
            style={styles.answers}>
            <Button
              variant="negative"
              icon="close"
              label={t('card.missed')}
              style={styles.button}
              onPress={() => onAnswer(false)}
            />
            <Button
              variant="positive"
              icon="check"
              label={t('card.known')}
              style={styles.button}
              onPress={() => onAnswer(true)}
            />
          </InputDelayView>
        ) : (
          <Button
            icon="eye-outline"
            label={t('card.reveal')}
            onPress={revealAnswer}
          />
        )}
      </ScreenFooter>
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingBottom: 8},
  card: {flexGrow: 1, paddingBottom: 8},
  // Yoga resolves a percentage minWidth against the row's parent, so the row has no padding.
  answers: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  button: {flexGrow: 1, minWidth: '47%', paddingHorizontal: 8},
});

export default Flashcard;
