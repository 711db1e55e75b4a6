export {default as DataSourcesScreen} from './DataSourcesScreen.js';
export {default as SettingsScreen} from './SettingsScreen.js';
export {default as TranslationLanguageScreen} from './TranslationLanguageScreen.js';
