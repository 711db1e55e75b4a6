import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText, useScreenActions, WordRow} from '../../components/index.js';
import {pickGloss} from '../../linguistics/glosses.js';
import {FONTS} from '../../theme/index.js';
import {useGrammarLabels} from '../word-detail/index.js';
import CorrectedSpelling from './CorrectedSpelling.js';
import {useRowDetails} from './useRowDetails.js';

const CORRECTING_SECTION_KINDS = ['diacritics', 'closeSpellings'];
const MAX_FORM_NAME_COUNT = 2;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

const toSuperscript = number =>
  String(number ?? '').replace(/\d/g, digit => SUPERSCRIPT_DIGITS[digit]);

function buildDetailParams({form, direction, ...word}, {glosses, formCodes}) {
  // Word Detail names a form without a code from the entry's own paradigm.
  const analyses = (formCodes.length > 0 ? formCodes : [null]).map(
    formCode => ({
      ...word,
      glosses,
      formCode,
      source: 'dictionary',
    }),
  );
  return {
    word: {...word, glosses},
    occurrence: form ? {surface: form, analyses} : undefined,
    direction,
  };
}

function buildGloss({glosses, mainTranslation}, lang) {
  const gloss = pickGloss(glosses ?? {}, lang);
  return gloss && mainTranslation
    ? {...gloss, text: `${gloss.text}; ${mainTranslation}`}
    : gloss;
}

const ResultRow = ({row, term, sectionKind, lang, showsHomonymNr, isSeen}) => {
  const {t} = useTranslation('search');
  const {getPosLabel, getFormLabel} = useGrammarLabels();
  const {openWord} = useScreenActions();
  const details = useRowDetails(row, {lang, isSeen});

  const isCorrection =
    CORRECTING_SECTION_KINDS.includes(sectionKind) && row.direction === 'et-x';
  const spelling = row.form ?? row.lemma;
  const matchedText = isCorrection ? (
    <CorrectedSpelling term={term} spelling={spelling} />
  ) : (
    spelling
  );
  const formNames = [...new Set(details.formCodes.map(getFormLabel))]
    .filter(Boolean)
    .slice(0, MAX_FORM_NAME_COUNT);

  return (
    <WordRow
      testID="search-result"
      title={
        <>
          {row.form ? row.lemma : matchedText}
          {showsHomonymNr && toSuperscript(row.homonymNr)}
        </>
      }
      note={getPosLabel(row.pos)}
      gloss={buildGloss(details, lang)}
      isGlossLoading={details.isGlossLoading}
      lang={lang}
      cefr={row.cefr}
      footer={
        row.form && (
          <AppText
            variant="secondary"
            color="secondaryText"
            style={styles.formLine}>
            <AppText variant="estonianSecondary" style={styles.form}>
              {matchedText}
            </AppText>
            {` · ${formNames.join(' / ') || t('unnamedForm')}`}
          </AppText>
        )
      }
      onPress={() => openWord(buildDetailParams(row, details))}
    />
  );
};

const styles = StyleSheet.create({
  formLine: {marginTop: 2},
  form: {fontFamily: FONTS.estonianSemibold},
});

export default memo(ResultRow);
