import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Button, useAnnouncement} from '../../components/index.js';
import {
  GAP,
  MOTION_DURATION_MS,
  SCREEN_MARGIN,
  useColors,
} from '../../theme/index.js';
import {
  capitalizeLabel,
  PrincipalParts,
  useGrammarLabels,
} from '../word-detail/index.js';
import AcceptedAnswers from './AcceptedAnswers.js';

function getTitleKey({isCorrect, hasDiacriticError, answer}) {
  if (isCorrect) {
    return 'feedback.correct';
  }
  if (hasDiacriticError) {
    return 'feedback.diacritic';
  }
  return answer.trim() ? 'feedback.wrong' : 'feedback.skipped';
}

const FeedbackPanel = ({result, onContinue}) => {
  const {t} = useTranslation('formsTrainer');
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const {getFormLabel, getFormExplanation} = useGrammarLabels();
  const {prompt, isCorrect, acceptedAnswers, typedFormCode} = result;
  const title = t(getTitleKey(result));
  useAnnouncement(`${title}. ${acceptedAnswers.join(', ')}`);

  // The background continues under the home bar; the content stays above it.
  const panelStyle = {
    backgroundColor: isCorrect
      ? colors.successContainer
      : colors.errorContainer,
    marginBottom: -insets.bottom,
    paddingBottom: insets.bottom + GAP,
  };

  return (
    <Animated.View
      entering={FadeInDown.duration(MOTION_DURATION_MS)}
      style={[styles.panel, panelStyle]}>
      <ScrollView alwaysBounceVertical={false} style={styles.texts}>
        <AppText variant="button" color={isCorrect ? 'success' : 'error'}>
          {title}
        </AppText>
        <AcceptedAnswers result={result} />
        <PrincipalParts word={prompt} markedCode={prompt.formCode} />
        <AppText variant="secondary" style={styles.note}>
          {typedFormCode
            ? t('feedback.otherForm', {form: getFormLabel(typedFormCode)})
            : capitalizeLabel(getFormExplanation(prompt.formCode))}
        </AppText>
      </ScrollView>
      <Button label={t('common:continue')} onPress={onContinue} />
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  panel: {
    maxHeight: '60%',
    gap: GAP,
    paddingTop: 18,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  texts: {flexGrow: 0, paddingHorizontal: 4},
  note: {marginTop: 4},
});

export default FeedbackPanel;
