import {StyleSheet} from 'react-native';
import {AppText, useAnnouncement} from '../../components/index.js';
import {TEXT_STYLES} from '../../theme/index.js';
import {useTextMetrics} from '../word-detail/index.js';

const VARIANTS_BY_SIZE = ['headword', 'estonianHeading', 'estonianTitle'];
const CARD_PADDING = 16;

/** The word that an exercise asks about, in the largest size that keeps it unbroken. */
const PromptWord = ({lemma}) => {
  const {contentWidth, estimateWordWidth} = useTextMetrics();
  const fitsWidth = variant =>
    estimateWordWidth([lemma], TEXT_STYLES[variant].fontSize) <=
    contentWidth - 2 * CARD_PADDING;

  // The word changes while a screen reader's focus is on the answer buttons.
  useAnnouncement(lemma);

  return (
    <AppText
      role="heading"
      variant={VARIANTS_BY_SIZE.find(fitsWidth) ?? VARIANTS_BY_SIZE.at(-1)}
      style={styles.word}>
      {lemma}
    </AppText>
  );
};

const styles = StyleSheet.create({
  word: {alignSelf: 'stretch', textAlign: 'center'},
});

export default PromptWord;
