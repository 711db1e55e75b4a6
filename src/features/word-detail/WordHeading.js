import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {clamp} from 'react-native-reanimated';
import {AppText, LevelBadge} from '../../components/index.js';
import {getExpressionKind} from '../../linguistics/expressions/getExpressionKind.js';
import {GAP, TEXT_STYLES} from '../../theme/index.js';
import AudioButton from './AudioButton.js';
import {PLAY_BUTTON_SIZE} from './PlayButton.js';
import PrincipalParts from './PrincipalParts.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import {usePictureSource} from './usePictureSource.js';
import {useTextMetrics} from './useTextMetrics.js';
import WordPicture, {PICTURE_SIZE} from './WordPicture.js';
import WrappingRow from './WrappingRow.js';

const AUDIO_COLUMN_WIDTH = PLAY_BUTTON_SIZE + 3 * GAP;
const PICTURE_COLUMN_WIDTH = PICTURE_SIZE + GAP;

const {headword, estonianHeading, estonianTitle} = TEXT_STYLES;

// A long headword first shrinks, then moves the picture below itself, then wraps.
function useHeadingLayout(lemma, hasPicture) {
  const {contentWidth, fontScale, estimateLineWidth} = useTextMetrics();
  const widthPerFontSize = estimateLineWidth(lemma, 1);
  const fullWidth = contentWidth - AUDIO_COLUMN_WIDTH;
  const widthBesidePicture = fullWidth - PICTURE_COLUMN_WIDTH;
  // The system multiplies fontSize by fontScale.
  const minFontSize = Math.max(
    estonianHeading.fontSize / fontScale,
    estonianTitle.fontSize,
  );

  const isPictureBeside =
    hasPicture && widthBesidePicture >= widthPerFontSize * minFontSize;
  const fittingSize =
    (isPictureBeside ? widthBesidePicture : fullWidth) / widthPerFontSize;
  const fontSize = Math.floor(
    clamp(fittingSize, minFontSize, headword.fontSize),
  );
  const lineHeight = (fontSize * headword.lineHeight) / headword.fontSize;
  return {isPictureBeside, headwordStyle: {fontSize, lineHeight}};
}

const WordHeading = ({word, hasHomonyms, headwordRef}) => {
  const {t} = useTranslation('wordDetail');
  const {getPosLabel, getExpressionKindLabel} = useGrammarLabels();
  const {lemma, homonymNr, pos} = word;
  const {source, reportFailure} = usePictureSource(word.imageUrl);
  const {isPictureBeside, headwordStyle} = useHeadingLayout(
    lemma,
    source !== null,
  );

  const isExpression = lemma.includes(' ') && (pos === null || pos === 'verb');
  const kindLabel = isExpression
    ? getExpressionKindLabel(getExpressionKind(lemma))
    : getPosLabel(pos);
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
            <AppText
              variant="estonianHeading"
              style={[styles.lemma, headwordStyle]}>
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
  lemma: {flexShrink: 1, minWidth: 0},
  labels: {marginTop: 4},
});

export default WordHeading;
