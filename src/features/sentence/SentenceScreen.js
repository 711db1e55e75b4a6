import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ErrorState,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  useScreenActions,
} from '../../components/index.js';
import {truncateText} from '../../linguistics/tokenize.js';
import {useProgressiveQuery, useServices} from '../../services/hooks/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {WordDetailSheet} from '../word-detail/index.js';
import Breakdown from './Breakdown.js';
import {createSelection} from './createSelection.js';
import SentenceNotices from './SentenceNotices.js';
import TranslationCard from './TranslationCard.js';
import {useSentenceHistory} from './useSentenceHistory.js';

const SentenceScreen = ({route, navigation}) => {
  const {t} = useTranslation('sentence');
  const {sentences} = useServices();
  const {openSentence} = useScreenActions();
  const lang = useTranslationLang();
  const [target, setTarget] = useState(null);
  const {text, isTruncated} = useMemo(
    () => truncateText(route.params.text),
    [route.params.text],
  );
  const {
    data: result,
    error,
    isFetching,
    refetch,
  } = useProgressiveQuery({
    queryKey: ['sentence', text, lang],
    load: options => sentences.getBreakdown(text, {lang, ...options}),
  });
  useSentenceHistory(text, result);

  // A screen reader can reach the tab bar while the sheet is open.
  useEffect(
    () => navigation.addListener('blur', () => setTarget(null)),
    [navigation],
  );

  const selection = useMemo(
    () => (target && result ? createSelection(target, result) : null),
    [target, result],
  );

  return (
    <Screen isCovered={selection !== null}>
      <ScreenHeader title={t('title')} />
      <ScreenScrollView>
        {error && <ErrorState errorKind={error.kind} onRetry={refetch} />}
        {result && !error && (
          <>
            <SentenceNotices
              isTruncated={isTruncated || route.params.isTruncated}
              errorKind={isFetching ? null : result.errorKind}
              onRetry={refetch}
            />
            <TranslationCard result={result} isLoading={isFetching} />
            <Breakdown result={result} onSelect={setTarget} />
          </>
        )}
      </ScreenScrollView>
      <WordDetailSheet
        selection={selection}
        onClose={() => setTarget(null)}
        onRetry={refetch}
        onOpenSentence={nextText => openSentence({text: nextText})}
      />
    </Screen>
  );
};

export default SentenceScreen;
