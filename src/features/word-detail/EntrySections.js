import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, StateView} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';
import FormsSection from './FormsSection.js';
import LookupFailure from './LookupFailure.js';
import RussianExamples from './RussianExamples.js';
import SenseList, {filterReadableSenses} from './SenseList.js';

/** The meanings, examples and forms of detail, as far as they are known. */
const EntrySections = ({detail, onOpenWord, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const lang = useTranslationLang();
  const {word, status} = detail;
  const senses = filterReadableSenses(word.senses, lang);
  const isLoading = status === 'loading';
  const isLoaded = status === 'loaded';

  return (
    <>
      {status === 'failed' && (
        <LookupFailure
          errorKind={detail.errorKind}
          hasContent={senses.length > 0 || word.forms.length > 0}
          onRetry={detail.retry}
        />
      )}
      {(isLoading || isLoaded || senses.length > 0) && (
        <SenseList
          senses={senses}
          word={word}
          isLoading={isLoading}
          onOpenSentence={onOpenSentence}
        />
      )}
      {isLoaded && word.lemma.includes(' ') && (
        <Button
          variant="tonal"
          icon="text-box-search-outline"
          label={t('expression.wordByWord')}
          style={styles.button}
          onPress={() => onOpenSentence(word.lemma)}
        />
      )}
      {lang === 'ru' && (
        <RussianExamples word={word} onOpenSentence={onOpenSentence} />
      )}
      {status === 'removed' ? (
        <StateView
          icon="book-remove-outline"
          title={t('removed.title')}
          message={t('removed.message')}
          action={{
            label: t('removed.action'),
            icon: 'magnify',
            onPress: () =>
              onOpenWord({wordId: null, lemma: word.lemma, pos: word.pos}),
          }}
        />
      ) : (
        <FormsSection
          word={word}
          markedCode={detail.formCode}
          isLoaded={isLoaded}
          onOpenWord={onOpenWord}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: {marginTop: GAP},
});

export default EntrySections;
