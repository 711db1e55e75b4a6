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

const FavoriteRow = ({favorite}) => {
  const {t} = useTranslation('favorites');
  const {openWord} = useScreenActions();
  const {favorites} = useStores();
  const lang = useTranslationLang();

  const removeFavorite = () => {
    favorites.getState().removeFavorite(favorite.wordId);
    showToast(t('removed', {lemma: favorite.lemma}), {
      label: t('common:undo'),
      onPress: () => favorites.getState().addFavorite(favorite),
    });
  };

  return (
    <SwipeToDelete
      label={t('common:delete')}
      onDelete={removeFavorite}
      renderRow={deleteActionProps => (
        <WordRow
          title={favorite.lemma}
          gloss={pickGloss(favorite.glosses, lang)}
          lang={lang}
          cefr={favorite.cefr}
          onPress={() => openWord({word: favorite})}
          {...deleteActionProps}
        />
      )}
    />
  );
};

export default memo(FavoriteRow);
