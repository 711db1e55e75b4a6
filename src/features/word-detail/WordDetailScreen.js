import {useTranslation} from 'react-i18next';
import {
  Screen,
  ScreenHeader,
  ScreenScrollView,
} from '../../components/index.js';
import FavoriteButton from './FavoriteButton.js';
import {useWordDetail} from './useWordDetail.js';
import WordDetailContent from './WordDetailContent.js';

const WordDetailScreen = ({navigation, route}) => {
  const {t} = useTranslation('wordDetail');
  const detail = useWordDetail(route.params);

  return (
    <Screen>
      <ScreenHeader>
        <FavoriteButton word={detail.word} />
      </ScreenHeader>
      <ScreenScrollView>
        <WordDetailContent
          detail={detail}
          occurrenceTitle={t('occurrence.inSearch')}
          onOpenWord={word => navigation.push('WordDetail', {word})}
          onOpenSentence={text => navigation.push('Sentence', {text})}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default WordDetailScreen;
