import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {
  showToast,
  SwipeToDelete,
  useScreenActions,
  WordRow,
} from '../../components/index.js';
import {pickGloss} from '../../linguistics/glosses.js';
import {useStores, useTranslationLang} from '../../store/StoresContext.js';
import SentenceRow from './SentenceRow.js';

const HistoryRow = ({entry}) => {
  const {t} = useTranslation('search');
  const {history} = useStores();
  const lang = useTranslationLang();
  const {openWord, openSentence} = useScreenActions();
  const {query, wordId, cefr, glosses, direction, expressionCount} = entry;

  const removeEntry = () => {
    history.getState().removeEntry(entry.id);
    showToast(t('history.removed'), {
      label: t('common:undo'),
      onPress: () => history.getState().restoreEntry(entry),
    });
  };

  const renderWord = deleteActionProps => (
    <WordRow
      title={query}
      gloss={pickGloss(glosses, lang)}
      lang={lang}
      cefr={cefr}
      onPress={() =>
        openWord({word: {wordId, lemma: query, cefr, glosses}, direction})
      }
      {...deleteActionProps}
    />
  );

  const renderSentence = deleteActionProps => (
    <SentenceRow
      text={query}
      caption={
        expressionCount > 0
          ? t('history.sentenceWithExpressions', {count: expressionCount})
          : t('history.sentence')
      }
      onPress={() => openSentence({text: query})}
      {...deleteActionProps}
    />
  );

  return (
    <SwipeToDelete
      label={t('common:delete')}
      onDelete={removeEntry}
      renderRow={entry.kind === 'word' ? renderWord : renderSentence}
    />
  );
};

export default memo(HistoryRow);
