import {StyleSheet, View} from 'react-native';
import {AppText, LevelBadge} from '../../components/index.js';
import {
  AudioButton,
  PrincipalParts,
  useGrammarLabels,
} from '../word-detail/index.js';
import PromptWord from './PromptWord.js';
import RevealView from './RevealView.js';

const CardQuestion = ({card, isRevealed}) => {
  const {getPosLabel} = useGrammarLabels();
  const {lemma, pos, cefr} = card.word;

  return (
    <View style={styles.question}>
      <View style={styles.labels}>
        {cefr && <LevelBadge level={cefr} />}
        {pos && (
          <AppText variant="secondary" color="secondaryText">
            {getPosLabel(pos)}
          </AppText>
        )}
      </View>
      <PromptWord lemma={lemma} />
      <RevealView isRevealed={isRevealed} style={styles.parts}>
        <PrincipalParts
          word={{lemma, forms: card.forms}}
          style={styles.partsText}
        />
      </RevealView>
      <AudioButton
        canAutoplay
        audioUrl={card.audioUrl}
        lemma={lemma}
        style={styles.audio}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  question: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 24,
  },
  labels: {flexDirection: 'row', alignItems: 'center', gap: 8},
  parts: {alignSelf: 'stretch'},
  partsText: {textAlign: 'center'},
  audio: {marginTop: 10},
});

export default CardQuestion;
