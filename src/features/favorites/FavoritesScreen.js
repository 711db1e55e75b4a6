import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Screen,
  ScreenScrollView,
  ScreenTitle,
  StateView,
  useScreenActions,
} from '../../components/index.js';
import {
  useFavoritesStore,
  useSettingsStore,
} from '../../store/StoresContext.js';
import FavoriteList from './FavoriteList.js';
import LevelFilter from './LevelFilter.js';
import OrderToggle from './OrderToggle.js';
import {selectFavorites} from './selectFavorites.js';

const FavoritesScreen = () => {
  const {openSearch} = useScreenActions();
  const {t} = useTranslation('favorites');
  const allFavorites = useFavoritesStore(state => state.words);
  const order = useSettingsStore(state => state.favoritesOrder);
  const setOrder = useSettingsStore(state => state.setFavoritesOrder);
  const [level, setLevel] = useState(null);
  const favorites = useMemo(
    () => selectFavorites(allFavorites, {level, order}),
    [allFavorites, level, order],
  );

  if (allFavorites.length === 0) {
    return (
      <Screen>
        <ScreenTitle title={t('title')} />
        <ScreenScrollView>
          <StateView
            icon="star-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              variant: 'tonal',
              label: t('empty.action'),
              onPress: openSearch,
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen>
      <ScreenTitle title={t('title')}>
        <OrderToggle order={order} onChange={setOrder} />
      </ScreenTitle>
      <LevelFilter selectedLevel={level} onSelect={setLevel} />
      <FavoriteList
        favorites={favorites}
        level={level}
        onClearFilter={() => setLevel(null)}
      />
    </Screen>
  );
};

export default FavoritesScreen;
