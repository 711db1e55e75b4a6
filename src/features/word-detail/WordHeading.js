import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, LevelBadge} from '../../components/index.js';
import {GAP, TEXT_STYLES} from '../../theme/index.js';
import AudioButton, {AUDIO_BUTTON_SIZE} from './AudioButton.js';
import PrincipalParts from './PrincipalParts.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import {usePictureSource} from './usePictureSource.js';
import {useTextMetrics} from './useTextMetrics.js';
import WordPicture, {PICTURE_SIZE} from './WordPicture.js';
import WrappingRow from './WrappingRow.js';

const AUDIO_COLUMN_WIDTH = AUDIO_BUTTON_SIZE + 3 * GAP;
const PICTURE_COLUMN_WIDTH = PICTURE_SIZE + GAP;

// A long headword first gets the smaller size, then the picture's space too.
function useHeadingLayout(lemma, hasPicture) {
  const {contentWidth, estimateWordWidth} = useTextMetrics();
  const availableWidth =
    contentWidth - AUDIO_COLUMN_WIDTH - (hasPicture ? PICTURE_COLUMN_WIDTH : 0);
  const unbrokenLemma = lemma.replace(/ /g, '-');
  const fitsOneLine = variant =>
    estimateWordWidth([unbrokenLemma], TEXT_STYLES[variant].fontSize) <=
    availableWidth;

  return {
    variant: fitsOneLine('headword') ? 'headword' : 'estonianHeading',
    isPictureBeside: fitsOneLine('estonianHeading'),
  };
}

const WordHeading = ({word, hasHomonyms, headwordRef}) => {
  const {t} = useTranslation('wordDetail');
  const {getPosLabel, getExpressionKindLabel} = useGrammarLabels();
  const {lemma, homonymNr, expressionKind} = word;
  const {source, reportFailure} = usePictureSource(word.imageUrl);
  const {variant, isPictureBeside} = useHeadingLayout(lemma, source !== null);

  const kindLabel = expressionKind
    ? getExpressionKindLabel(expressionKind)
    : getPosLabel(word.pos);
  const picture = source !== null && (
    <WordPicture source={source} lemma={lemma} onError={reportFailure} />
  );

  return (
    <View style={[styles.row, styles.heading]}>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <View
            ref={headwordRef}
            accessible
            role="heading"
            accessibilityLanguage="et"
            aria-label={
              hasHomonyms ? t('homonym', {lemma, number: homonymNr}) : lemma
            }
            style={styles.headword}>
            <AppText variant={variant} style={styles.lemma}>
              {lemma}
            </AppText>
            {hasHomonyms && (
              <AppText variant="estonianTitle" color="secondaryText">
                {homonymNr}
              </AppText>
            )}
          </View>
          <AudioButton canAutoplay audioUrl={word.audioUrl} lemma={lemma} />
        </View>
        <View style={styles.row}>
          <View style={styles.texts}>
            <PrincipalParts word={word} />
            <WrappingRow style={styles.labels}>
              {word.cefr && <LevelBadge level={word.cefr} />}
              {kindLabel && (
                <AppText variant="secondary" color="secondaryText">
                  {kindLabel}
                </AppText>
              )}
            </WrappingRow>
          </View>
          {!isPictureBeside && picture}
        </View>
      </View>
      {isPictureBeside && picture}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {paddingHorizontal: 4},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: GAP},
  texts: {flex: 1, gap: 2},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  headword: {flexShrink: 1, flexDirection: 'row', gap: 2},
  lemma: {flexShrink: 1},
  labels: {marginTop: 4},
});

export default WordHeading;
