import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {LetterKeys} from '../../components/index.js';
import {getFormCue} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {isVerbParadigm} from '../../linguistics/paradigm/forms.js';
import {GAP, SCREEN_MARGIN} from '../../theme/index.js';
import {useGrammarLabels} from '../word-detail/index.js';
import AnswerField from './AnswerField.js';
import CachedWordsNotice from './CachedWordsNotice.js';
import FeedbackPanel from './FeedbackPanel.js';
import PromptCard from './PromptCard.js';
import SubmitButton from './SubmitButton.js';
import {useAnswerInput} from './useAnswerInput.js';

/**
 * The current prompt of round (see useFormsRound). Only the card shrinks and
 * scrolls, so the field and the buttons always stay above the keyboard.
 */
const PromptView = ({round, isCompact}) => {
  const {getFormLabel} = useGrammarLabels();
  const {answer, inputProps, insertLetter} = useAnswerInput();
  const {prompt, result} = round;
  const hasAnswer = answer.trim() !== '';
  const cue = getFormCue(prompt.formCode);
  const isVerb = isVerbParadigm(prompt.forms);

  function submitAnswer() {
    if (!result) {
      Keyboard.dismiss();
      round.submitAnswer(answer);
    }
  }

  const submitButton = !result && (
    <SubmitButton
      hasAnswer={hasAnswer}
      isCompact={isCompact}
      onPress={submitAnswer}
    />
  );

  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        style={styles.prompt}
        contentContainerStyle={styles.promptContent}>
        <PromptCard
          prompt={prompt}
          questionWords={isVerb ? null : cue}
          isCompact={isCompact}
        />
        <CachedWordsNotice errorKind={round.fallbackErrorKind} />
      </ScrollView>
      <View style={[styles.controls, isCompact && styles.compactControls]}>
        <View style={styles.fieldRow}>
          <AnswerField
            accessibilityHint={`${prompt.lemma}, ${getFormLabel(prompt.formCode)}`}
            cue={isVerb ? cue : null}
            result={result}
            onSubmitEditing={() => hasAnswer && submitAnswer()}
            {...inputProps}
          />
          {isCompact && submitButton}
        </View>
        {!result && <LetterKeys onLetterPress={insertLetter} />}
        {!isCompact && submitButton}
      </View>
      {result && (
        <FeedbackPanel result={result} onContinue={round.showNextPrompt} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  prompt: {flexGrow: 0},
  promptContent: {gap: GAP, paddingHorizontal: SCREEN_MARGIN},
  controls: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: GAP,
  },
  compactControls: {gap: 8, paddingVertical: 8},
  fieldRow: {flexDirection: 'row', gap: 8},
});

export default PromptView;
