import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card} from '../../components/index.js';
import {parseMorphCode} from '../../linguistics/morphCodes.js';
import {getFormCue} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {GAP} from '../../theme/index.js';
import Tag from './Tag.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import WrappingRow from './WrappingRow.js';

/**
 * Explains surface, the word as it was typed: its gloss in context, its form
 * and what that form does. Renders nothing if there is nothing to explain.
 */
const OccurrenceCard = ({title, surface, gloss, formCode, analysis}) => {
  const {t} = useTranslation('wordDetail');
  const {getFormLabel, getFormExplanation, getCategoryLabel} =
    useGrammarLabels();
  const {clitic, position, governedCase, respelling, source} = analysis;
  const isGuess = source === 'ending' || Boolean(respelling);

  const formLabel = getFormLabel(formCode);
  const isCase = parseMorphCode(formCode).wordClass === 'nominal';
  const notes = [
    respelling && t('occurrence.respelling', {respelling}),
    position &&
      t(`occurrence.${position}`, {caseName: getCategoryLabel(governedCase)}),
    clitic && t('occurrence.clitic', {clitic}),
  ].filter(Boolean);

  if (!formLabel && !gloss && notes.length === 0) {
    return null;
  }
  return (
    <Card color="primaryContainer" aria-live="polite" style={styles.card}>
      <WrappingRow style={styles.titleRow}>
        <AppText variant="secondaryStrong" color="primary">
          {title}
        </AppText>
        {isGuess && <Tag label={t('kinds.guess')} color="warningContainer" />}
      </WrappingRow>
      <WrappingRow style={styles.surfaceRow}>
        <AppText variant="estonianTitle" style={styles.wrappingText}>
          {surface}
        </AppText>
        {Boolean(gloss) && (
          <AppText style={styles.wrappingText}>
            {t('occurrence.gloss', {gloss})}
          </AppText>
        )}
      </WrappingRow>
      {formLabel && (
        <>
          <AppText variant="bodyStrong">{formLabel}</AppText>
          <AppText variant="secondary" color="secondaryText">
            {isCase && `${getFormCue(formCode)}\u00A0· `}
            {getFormExplanation(formCode)}
          </AppText>
        </>
      )}
      {notes.map(note => (
        <AppText key={note} variant="secondary" style={styles.note}>
          {note}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginTop: GAP, paddingVertical: 12},
  titleRow: {justifyContent: 'space-between'},
  surfaceRow: {alignItems: 'baseline', rowGap: 0, marginBottom: 2},
  wrappingText: {maxWidth: '100%'},
  note: {marginTop: 4},
});

export default OccurrenceCard;
