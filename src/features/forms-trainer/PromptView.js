import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Button, LetterKeys} from '../../components/index.js';
import {getFormCue} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {isVerbParadigm} from '../../linguistics/paradigm/forms.js';
import {GAP, MIN_TOUCH_SIZE, SCREEN_MARGIN} from '../../theme/index.js';
import AnswerField from './AnswerField.js';
import CachedWordsNotice from './CachedWordsNotice.js';
import FeedbackPanel from './FeedbackPanel.js';
import PromptCard from './PromptCard.js';
import {useAnswerInput} from './useAnswerInput.js';

/**
 * The current prompt of round (see useFormsRound). Only the card shrinks and
 * scrolls, so the field and the buttons always stay above the keyboard.
 */
const PromptView = ({round, isCompact}) => {
  const {t} = useTranslation('formsTrainer');
  const {answer, inputProps, insertLetter} = useAnswerInput();
  const {prompt, result} = round;
  const hasAnswer = answer.trim() !== '';
  const cue = getFormCue(prompt.formCode);
  const isVerb = isVerbParadigm(prompt.forms);
  const spacing = isCompact ? 6 : GAP;

  function submitAnswer() {
    if (!result) {
      Keyboard.dismiss();
      round.submitAnswer(answer);
    }
  }

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.prompt}
        contentContainerStyle={[styles.margins, {gap: spacing}]}>
        <PromptCard
          prompt={prompt}
          questionWords={isVerb ? null : cue}
          isCompact={isCompact}
        />
        <CachedWordsNotice errorKind={round.fallbackErrorKind} />
      </ScrollView>
      <View
        style={[
          styles.margins,
          styles.input,
          {gap: spacing, paddingVertical: spacing},
        ]}>
        <AnswerField
          cue={isVerb ? cue : null}
          result={result}
          onSubmitEditing={() => hasAnswer && submitAnswer()}
          {...inputProps}
        />
        {!result && (
          <>
            <LetterKeys onLetterPress={insertLetter} />
            <Button
              variant={hasAnswer ? 'primary' : 'tonal'}
              label={t(hasAnswer ? 'check' : 'showAnswer')}
              onPress={submitAnswer}
              style={isCompact && styles.compactButton}
            />
          </>
        )}
      </View>
      {result && (
        <FeedbackPanel result={result} onContinue={round.showNextPrompt} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  prompt: {flexGrow: 0},
  margins: {paddingHorizontal: SCREEN_MARGIN},
  input: {flexGrow: 1},
  compactButton: {minHeight: MIN_TOUCH_SIZE},
});

export default PromptView;
