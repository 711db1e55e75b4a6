import {createContext, useContext} from 'react';
import {useStore} from 'zustand';

export const StoresContext = createContext(null);

export const useStores = () => useContext(StoresContext);

/** Returns a hook that subscribes to stores[name] with a selector. */
function createStoreHook(name) {
  return function useNamedStore(selector) {
    return useStore(useStores()[name], selector);
  };
}

export const useSettingsStore = createStoreHook('settings');
export const useHistoryStore = createStoreHook('history');
export const useFavoritesStore = createStoreHook('favorites');
export const useViewsStore = createStoreHook('views');
export const useActivityStore = createStoreHook('activity');
export const useFormsTrainerStore = createStoreHook('formsTrainer');
export const useSupporterStore = createStoreHook('supporter');

export const useTranslationLang = () =>
  useSettingsStore(state => state.translationLang);
