import {Divider, Icon, WordRow} from '../../components/index.js';
import {useLevelIndexSnapshot} from '../../services/hooks/index.js';
import {useTranslationLang} from '../../store/StoresContext.js';
import {useHeadwordId} from './useHeadwordId.js';
import {useWordGloss} from './useWordGloss.js';

/** A card row that opens a word from which the current one is built. */
const RelatedWordRow = ({word, note, onPress}) => {
  const lang = useTranslationLang();
  const {wordId, query: headwordQuery} = useHeadwordId(word, {canSearch: true});
  const {gloss, isLoading} = useWordGloss({...word, wordId});
  const cefr = useLevelIndexSnapshot()?.getWord(wordId)?.cefr;

  return (
    <>
      <Divider />
      <WordRow
        title={word.lemma}
        note={note}
        gloss={gloss}
        isGlossLoading={!gloss && (isLoading || headwordQuery.isLoading)}
        lang={lang}
        cefr={cefr}
        trailing={<Icon name="chevron-right" size={20} color="secondaryText" />}
        onPress={() => onPress({...word, wordId, cefr})}
      />
    </>
  );
};

export default RelatedWordRow;
