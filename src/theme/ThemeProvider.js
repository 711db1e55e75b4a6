import {NavigationBar} from 'expo-navigation-bar';
import {StatusBar} from 'expo-status-bar';
import {setBackgroundColorAsync} from 'expo-system-ui';
import {useEffect} from 'react';
import {Appearance, useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {darkTheme, lightTheme} from './themes.js';

/** Applies preference ('light', 'dark' or 'system') to the app and to native UI. */
const ThemeProvider = ({preference, children}) => {
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const barContentStyle = theme.dark ? 'light' : 'dark';

  useEffect(() => {
    // Themes what the system draws: the keyboard and text menus.
    Appearance.setColorScheme?.(
      preference === 'system' ? 'unspecified' : preference,
    );
  }, [preference]);

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <PaperProvider theme={theme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </PaperProvider>
  );
};

export default ThemeProvider;
