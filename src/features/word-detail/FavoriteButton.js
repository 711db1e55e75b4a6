import {selectionAsync} from 'expo-haptics';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/index.js';
import {selectIsFavorite} from '../../store/createFavoritesStore.js';
import {useFavoritesStore} from '../../store/StoresContext.js';

/** The star. A word without a wordId cannot be saved and has none. */
const FavoriteButton = ({word}) => {
  const {t} = useTranslation('wordDetail');
  const isFavorite = useFavoritesStore(state =>
    selectIsFavorite(state, word.wordId),
  );
  const addFavorite = useFavoritesStore(state => state.addFavorite);
  const removeFavorite = useFavoritesStore(state => state.removeFavorite);

  if (word.wordId === null) {
    return null;
  }

  function toggleFavorite() {
    selectionAsync();
    if (isFavorite) {
      removeFavorite(word.wordId);
    } else {
      addFavorite(word);
    }
  }

  return (
    <IconButton
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? 'star' : 'secondaryText'}
      size={28}
      label={t(isFavorite ? 'favorite.remove' : 'favorite.add')}
      onPress={toggleFavorite}
    />
  );
};

export default FavoriteButton;
