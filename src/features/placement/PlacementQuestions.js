import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  AppText,
  ConfirmDialog,
  ScreenScrollView,
  SessionHeader,
} from '../../components/index.js';
import {playAnswerHaptics, PromptWord} from '../learn/index.js';
import CountdownRing from './CountdownRing.js';
import OptionList from './OptionList.js';
import {useCountdown} from './useCountdown.js';

const DURATION_SECONDS = 60;
// Below this height the layout tightens, so that a timed item needs no scrolling.
const MIN_REGULAR_HEIGHT = 700;

/** Runs the timed test, and calls onFinish with the answers given. */
const PlacementQuestions = ({items, onFinish}) => {
  const {t} = useTranslation('placement');
  const navigation = useNavigation();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const [answers, setAnswers] = useState([]);
  const [leaveAction, setLeaveAction] = useState(null);
  const item = items[answers.length];

  const secondsLeft = useCountdown({
    durationSeconds: DURATION_SECONDS,
    isPaused: leaveAction !== null,
    onExpire: () => onFinish(answers),
  });
  usePreventRemove(true, ({data}) => setLeaveAction(data.action));

  function handleAnswer(answer) {
    playAnswerHaptics(answer === item.answer);
    const nextAnswers = [...answers, answer];
    if (nextAnswers.length === items.length) {
      onFinish(nextAnswers);
    } else {
      setAnswers(nextAnswers);
    }
  }

  return (
    <>
      <SessionHeader
        step={answers.length + 1}
        stepCount={items.length}
        onClose={() => navigation.goBack()}
      />
      {/* The key scrolls each new item back to the top. */}
      <ScreenScrollView key={item.wordId}>
        <View style={styles.prompt}>
          <CountdownRing
            secondsLeft={secondsLeft}
            durationSeconds={DURATION_SECONDS}
            size={isCompact ? 60 : 84}
          />
          <AppText
            color="secondaryText"
            style={[styles.question, isCompact && styles.compactQuestion]}>
            {t('question')}
          </AppText>
          <PromptWord lemma={item.lemma} />
        </View>
        <OptionList item={item} isCompact={isCompact} onAnswer={handleAnswer} />
      </ScreenScrollView>
      <ConfirmDialog
        isVisible={leaveAction !== null}
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        onConfirm={() => navigation.dispatch(leaveAction)}
        onCancel={() => setLeaveAction(null)}
      />
    </>
  );
};

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 12,
  },
  question: {marginTop: 28, textAlign: 'center'},
  compactQuestion: {marginTop: 12},
});

export default PlacementQuestions;
