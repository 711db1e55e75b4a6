import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, GlossText, Touchable} from '../../components/index.js';
import {pickGloss} from '../../linguistics/glosses.js';
import {ESTONIAN} from '../../linguistics/languages.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {useColors} from '../../theme/index.js';
import GovernmentList from './GovernmentList.js';
import SenseExamples from './SenseExamples.js';
import Tag from './Tag.js';
import {useGrammarLabels} from './useGrammarLabels.js';
import WrappingRow from './WrappingRow.js';

const MAX_TRANSLATION_COUNT = 6;
const MAX_TITLE_LENGTH = 40;
// Makes a one-line definition a full-size touch target.
const DEFINITION_HIT_SLOP = {top: 4, bottom: 20};

function pickWordList(wordsByLang, lang) {
  const entries = Object.entries(wordsByLang).map(([wordLang, words]) => [
    wordLang,
    words.slice(0, MAX_TRANSLATION_COUNT).join(', '),
  ]);
  return pickGloss(Object.fromEntries(entries), lang);
}

const SenseRow = ({sense, number, word, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const colors = useColors();
  const lang = useTranslationLang();
  const {getPosLabel, getRegisterLabel} = useGrammarLabels();

  const translation = pickWordList(sense.translations, lang);
  const nearSynonyms = pickWordList(sense.nearSynonyms, lang);
  const showsNearSynonyms =
    nearSynonyms && (!translation || nearSynonyms.lang === lang);
  const labels = [
    sense.pos !== word.pos && getPosLabel(sense.pos),
    ...sense.registers.map(getRegisterLabel),
  ].filter(Boolean);

  return (
    <View
      style={[styles.row, sense.examples.length > 0 && styles.rowWithExamples]}>
      <View style={[styles.number, {backgroundColor: colors.primaryContainer}]}>
        <AppText variant="captionStrong" color="primary">
          {number}
        </AppText>
      </View>
      <View style={styles.content}>
        {translation && (
          <GlossText
            gloss={translation}
            lang={lang}
            variant={
              translation.text.length > MAX_TITLE_LENGTH
                ? 'bodyStrong'
                : 'title'
            }
            color="text"
          />
        )}
        {sense.definition && (
          <Touchable
            accessibilityLanguage="et"
            aria-label={sense.definition}
            hitSlop={DEFINITION_HIT_SLOP}
            onPress={() => onOpenSentence(sense.definition)}>
            {/* Without a translation, the definition replaces it and gets a language tag. */}
            <GlossText
              gloss={{text: sense.definition, lang: ESTONIAN}}
              lang={translation ? ESTONIAN : lang}
              variant={translation ? 'secondary' : 'body'}
              color={translation ? 'secondaryText' : 'text'}
            />
          </Touchable>
        )}
        {showsNearSynonyms && (
          <GlossText
            gloss={{
              ...nearSynonyms,
              text: t('senses.nearSynonyms', {words: nearSynonyms.text}),
            }}
            lang={lang}
          />
        )}
        {labels.length > 0 && (
          <WrappingRow style={styles.tags}>
            {labels.map(label => (
              <Tag key={label} label={label} color="warningContainer" />
            ))}
          </WrappingRow>
        )}
        <GovernmentList governments={sense.governments} style={styles.tags} />
        <SenseExamples
          examples={sense.examples}
          word={word}
          initialCount={number === 1 ? 2 : 1}
          onOpenSentence={onOpenSentence}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 14,
  },
  rowWithExamples: {paddingBottom: 6},
  number: {
    minWidth: 25,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 4.5,
    borderRadius: 13,
  },
  content: {flex: 1, gap: 2},
  tags: {marginTop: 4},
});

export default SenseRow;
