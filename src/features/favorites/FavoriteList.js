import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {
  Button,
  CardRow,
  screenContentStyle,
  StateView,
  SWIPE_LIST_WINDOW_SIZE,
} from '../../components/index.js';
import {GAP} from '../../theme/index.js';
import FavoriteRow from './FavoriteRow.js';

/** The favorites that match the level filter, under the button that studies them. */
const FavoriteList = ({favorites, level, onClearFilter}) => {
  const {t} = useTranslation('favorites');
  const navigation = useNavigation();

  const studyButton = (
    <Button
      variant="tonal"
      icon="cards-outline"
      label={t('study', {count: favorites.length})}
      onPress={() =>
        navigation.navigate('Flashcards', {deck: 'favorites', level})
      }
      style={styles.studyButton}
    />
  );

  return (
    <FlatList
      data={favorites}
      windowSize={SWIPE_LIST_WINDOW_SIZE}
      keyExtractor={favorite => String(favorite.wordId)}
      contentContainerStyle={screenContentStyle}
      ListHeaderComponent={favorites.length > 0 ? studyButton : null}
      ListEmptyComponent={
        <StateView
          icon="filter-outline"
          title={t('noMatch.title', {level})}
          message={t('noMatch.message')}
          action={{
            variant: 'tonal',
            label: t('noMatch.action'),
            onPress: onClearFilter,
          }}
        />
      }
      renderItem={({item, index}) => (
        <CardRow index={index} rowCount={favorites.length}>
          <FavoriteRow favorite={item} />
        </CardRow>
      )}
    />
  );
};

const styles = StyleSheet.create({
  studyButton: {marginBottom: GAP},
});

export default FavoriteList;
