import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {FavoritesScreen} from '../features/favorites/index.js';
import {FormsSetupScreen} from '../features/forms-trainer/index.js';
import {LearnScreen} from '../features/learn/index.js';
import {SearchScreen} from '../features/search/index.js';
import {
  DataSourcesScreen,
  SettingsScreen,
  TranslationLanguageScreen,
} from '../features/settings/index.js';
import {StatsScreen} from '../features/stats/index.js';
import {renderStackScreens, SCREEN_OPTIONS, Stack} from './stack.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();

// The first screen of a tab is the one that it opens on.
const TABS = [
  {
    name: 'SearchTab',
    titleKey: 'tabs.search',
    icon: 'magnify',
    screens: {Search: SearchScreen},
  },
  {
    name: 'LearnTab',
    titleKey: 'tabs.learn',
    icon: 'school-outline',
    screens: {Learn: LearnScreen, FormsSetup: FormsSetupScreen},
  },
  {
    name: 'FavoritesTab',
    titleKey: 'tabs.favorites',
    icon: 'star-outline',
    screens: {Favorites: FavoritesScreen},
  },
  {
    name: 'StatsTab',
    titleKey: 'tabs.stats',
    icon: 'chart-box-outline',
    screens: {Stats: StatsScreen},
  },
  {
    name: 'SettingsTab',
    titleKey: 'tabs.settings',
    icon: 'cog-outline',
    screens: {
      Settings: SettingsScreen,
      TranslationLanguage: TranslationLanguageScreen,
      DataSources: DataSourcesScreen,
    },
  },
];

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => {
  const {t} = useTranslation();

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TABS.map(({name, titleKey, icon, screens}) => (
        <Tab.Screen
          key={name}
          name={name}
          options={{title: t(titleKey), tabBarIconName: icon}}>
          {() => (
            <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
              {renderStackScreens(screens)}
            </Stack.Navigator>
          )}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
};

export default TabNavigator;
