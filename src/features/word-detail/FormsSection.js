import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, Card, SectionLabel} from '../../components/index.js';
import {buildCaseTable} from '../../linguistics/paradigm/buildCaseTable.js';
import {buildVerbTable} from '../../linguistics/paradigm/buildVerbTable.js';
import {
  findExpressionVerb,
  isPluralOnly,
} from '../../linguistics/paradigm/forms.js';
import CaseTable from './CaseTable.js';
import FormsSkeleton from './FormsSkeleton.js';
import RelatedWordRow from './RelatedWordRow.js';
import VerbTable from './VerbTable.js';

/** The word's table of forms, or the reason why it has none. */
const FormsSection = ({word, markedCode, status, onOpenWord}) => {
  const {t} = useTranslation('wordDetail');
  const {lemma, forms} = word;

  function renderForms() {
    const verbGroups = buildVerbTable(forms);
    if (verbGroups.some(group => group.personCells.length > 0)) {
      return (
        <VerbTable groups={verbGroups} lemma={lemma} markedCode={markedCode} />
      );
    }

    const caseTable = buildCaseTable(word);
    if (caseTable.rows.length > 0) {
      return (
        <>
          <CaseTable table={caseTable} lemma={lemma} markedCode={markedCode} />
          {isPluralOnly(word) && (
            <AppText
              variant="caption"
              color="secondaryText"
              style={styles.footnote}>
              {t('forms.pluralOnly')}
            </AppText>
          )}
        </>
      );
    }

    if (status === 'loading' && word.wordClass === null) {
      return <FormsSkeleton />;
    }

    const verbLemma = status === 'loaded' && findExpressionVerb(word);
    if (verbLemma) {
      return (
        <Card isPadded={false}>
          <AppText style={styles.message}>{t('forms.conjugatedVerb')}</AppText>
          <RelatedWordRow
            word={{wordId: null, lemma: verbLemma, pos: 'verb'}}
            onPress={onOpenWord}
          />
        </Card>
      );
    }

    return (
      word.wordClass === 'indeclinable' && (
        <Card>
          <AppText>{t('forms.indeclinable')}</AppText>
        </Card>
      )
    );
  }

  const content = renderForms();
  if (!content) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('forms.title')}</SectionLabel>
      {content}
    </>
  );
};

const styles = StyleSheet.create({
  message: {paddingHorizontal: 16, paddingVertical: 12},
  footnote: {paddingTop: 8, paddingHorizontal: 4},
});

export default FormsSection;
