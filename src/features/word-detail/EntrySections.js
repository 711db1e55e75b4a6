import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {GAP} from '../../theme/index.js';
import FormsSection from './FormsSection.js';
import LookupFailure from './LookupFailure.js';
import RemovedEntryState from './RemovedEntryState.js';
import RussianExamples from './RussianExamples.js';
import {selectContent} from './selectContent.js';
import SenseList from './SenseList.js';
import {useExampleForms} from './useExampleForms.js';
import WordKindCard from './WordKindCard.js';

/** The meanings, examples and forms of detail, as far as they are known. */
const EntrySections = ({detail, onOpenWord, onOpenSentence}) => {
  const {t} = useTranslation('wordDetail');
  const lang = useTranslationLang();
  const {word, analysis, status} = detail;
  const {senses, russianExamples} = useMemo(
    () => selectContent(word, lang),
    [word, lang],
  );
  const exampleWord = {...word, forms: useExampleForms(word)};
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
          word={exampleWord}
          isLoading={isLoading}
          onOpenSentence={onOpenSentence}
        />
      )}
      {isLoaded && analysis.parts && (
        <WordKindCard
          kind="untranslated"
          analysis={analysis}
          onOpenWord={onOpenWord}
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
      {russianExamples.length > 0 && (
        <RussianExamples
          examples={russianExamples}
          word={exampleWord}
          onOpenSentence={onOpenSentence}
        />
      )}
      {status === 'removed' ? (
        <RemovedEntryState
          word={word}
          onOpenWord={onOpenWord}
          onRetry={detail.retry}
        />
      ) : (
        <FormsSection
          word={word}
          markedCode={detail.formCode}
          status={status}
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
