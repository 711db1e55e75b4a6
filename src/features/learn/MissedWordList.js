import {useTranslation} from 'react-i18next';
import {
  CardRow,
  SectionLabel,
  useScreenActions,
  WordRow,
} from '../../components/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';

/** Lists misses ({word, gloss}) as rows that open Word Detail. */
const MissedWordList = ({misses}) => {
  const {t} = useTranslation('learn');
  const {openWord} = useScreenActions();
  const lang = useTranslationLang();

  if (misses.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('summary.missesTitle')}</SectionLabel>
      {misses.map(({word, gloss}, index) => (
        <CardRow key={word.wordId} index={index} rowCount={misses.length}>
          <WordRow
            title={word.lemma}
            gloss={gloss ?? {text: t('card.noMeaning'), lang}}
            lang={lang}
            cefr={word.cefr}
            onPress={() => openWord({word})}
          />
        </CardRow>
      ))}
    </>
  );
};

export default MissedWordList;
