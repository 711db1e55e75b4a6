export function createSettingsStore({createPersistedStore}) {
  return createPersistedStore({
    name: 'settings',
    version: 1,
    initialState: {
      translationLang: 'en',
      theme: 'system',
      autoplayAudio: false,
      onboarded: false,
      favoritesOrder: 'date',
    },
    createActions: set => ({
      completeOnboarding: translationLang =>
        set({translationLang, onboarded: true}),
      setTranslationLang: translationLang => set({translationLang}),
      setTheme: theme => set({theme}),
      setAutoplayAudio: autoplayAudio => set({autoplayAudio}),
      setFavoritesOrder: favoritesOrder => set({favoritesOrder}),
    }),
  });
}
