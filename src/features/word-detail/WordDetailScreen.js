import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Screen,
  ScreenHeader,
  ScreenScrollView,
  useScreenActions,
} from '../../components/index.js';
import {TEXT_STYLES} from '../../theme/index.js';
import FavoriteButton from './FavoriteButton.js';
import {useTextMetrics} from './useTextMetrics.js';
import {useWordDetail} from './useWordDetail.js';
import WordDetailContent from './WordDetailContent.js';

const HEADER_BUTTONS_WIDTH = 100;

/** Repeats lemma in the header once the headword has scrolled away, if it fits one line. */
function useScrollTitle(lemma) {
  const {contentWidth, estimateLineWidth} = useTextMetrics();
  const [isScrolled, setIsScrolled] = useState(false);
  const titleWidth = estimateLineWidth(
    lemma,
    TEXT_STYLES.estonianTitle.fontSize,
  );
  const isVisible =
    isScrolled && titleWidth <= contentWidth - HEADER_BUTTONS_WIDTH;

  return {
    title: isVisible && <AppText variant="estonianTitle">{lemma}</AppText>,
    handleScroll: ({nativeEvent}) =>
      setIsScrolled(
        nativeEvent.contentOffset.y > TEXT_STYLES.headword.lineHeight,
      ),
  };
}

const WordDetailScreen = ({route}) => {
  const {t} = useTranslation('wordDetail');
  const detail = useWordDetail(route.params);
  const {title, handleScroll} = useScrollTitle(detail.word.lemma);
  const {openWord, openSentence} = useScreenActions();

  return (
    <Screen>
      <ScreenHeader title={title}>
        <FavoriteButton word={detail.word} />
      </ScreenHeader>
      <ScreenScrollView scrollEventThrottle={16} onScroll={handleScroll}>
        <WordDetailContent
          detail={detail}
          occurrenceTitle={t('occurrence.inSearch')}
          onOpenWord={word => openWord({word})}
          onOpenSentence={text => openSentence({text})}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default WordDetailScreen;
