import {useQuery} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {showToast} from '../../components/index.js';
import {useServices} from '../../services/hooks/index.js';
import {useFavoritesStore, useStores} from '../../store/StoresContext.js';

const LEVEL_INDEX_RETRY_COUNT = 5;

function useLevelIndexPreload() {
  const {levelIndex} = useServices();
  useQuery({
    queryKey: ['levelIndexPreload'],
    queryFn: () => levelIndex.load().then(() => null),
    retry: LEVEL_INDEX_RETRY_COUNT,
  });
}

function usePinnedFavorites() {
  const {dictionary} = useServices();
  const favorites = useFavoritesStore(state => state.words);
  useEffect(() => {
    dictionary.setPinnedWords(favorites);
  }, [dictionary, favorites]);
}

/** Reports a failed write, and retries it on request or when the app changes state. */
function useWriteFailureRecovery() {
  const {t} = useTranslation();
  const {userStorage} = useStores();

  useEffect(
    () =>
      userStorage.subscribeToWriteErrors(() =>
        showToast(t('writeFailure'), {
          label: t('retry'),
          onPress: userStorage.flushWrites,
        }),
      ),
    [userStorage, t],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      userStorage.flushWrites,
    );
    return () => subscription.remove();
  }, [userStorage]);
}

/** Connects the stores and the services for as long as the app runs. */
const BackgroundTasks = () => {
  useLevelIndexPreload();
  usePinnedFavorites();
  useWriteFailureRecovery();
  return null;
};

export default BackgroundTasks;
