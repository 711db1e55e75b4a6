import {StyleSheet, View} from 'react-native';
import {AppText, Card, GlossText} from '../../components/index.js';
import {pickGloss} from '../../linguistics/glosses.js';
import {getEstonianFormName} from '../../linguistics/paradigm/estonianGrammarTerms.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';
import {PromptWord} from '../learn/index.js';
import {capitalizeLabel, useGrammarLabels} from '../word-detail/index.js';

const PromptCard = ({prompt, questionWords, isCompact}) => {
  const {getFormLabel} = useGrammarLabels();
  const lang = useTranslationLang();
  const {lemma, glosses, formCode} = prompt;
  const estonianTerms = [getEstonianFormName(formCode), questionWords];

  return (
    <Card style={isCompact ? styles.compactCard : styles.card}>
      <View style={isCompact && styles.compactWord}>
        {isCompact ? (
          <AppText role="heading" variant="estonianHeading" style={styles.text}>
            {lemma}
          </AppText>
        ) : (
          <PromptWord lemma={lemma} />
        )}
        <GlossText gloss={pickGloss(glosses, lang)} lang={lang} isCentered />
      </View>
      <Card
        color="primaryContainer"
        style={isCompact ? styles.compactForm : styles.form}>
        <AppText variant="button" color="primary" style={styles.text}>
          {capitalizeLabel(getFormLabel(formCode))}
        </AppText>
        <AppText
          variant="estonianSecondary"
          color="secondaryText"
          style={styles.text}>
          {estonianTerms.filter(Boolean).join(' · ')}
        </AppText>
      </Card>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: GAP, paddingVertical: 20},
  compactCard: {gap: 4, padding: 8},
  compactWord: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 10,
    paddingHorizontal: 4,
  },
  form: {alignSelf: 'center', maxWidth: '100%', paddingVertical: 10},
  compactForm: {padding: 6, borderRadius: 12},
  text: {maxWidth: '100%', textAlign: 'center'},
});

export default PromptCard;
