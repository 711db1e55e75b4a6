import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {darkColors, lightColors} from './colors.js';
import {FONTS} from './typography.js';

/** Fills Material's remaining color roles, so that Paper's purple never shows. */
function createMaterialColors(colors) {
  return {
    onPrimaryContainer: colors.text,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.text,
    tertiary: colors.success,
    onTertiary: colors.onPrimary,
    tertiaryContainer: colors.successContainer,
    onTertiaryContainer: colors.text,
    onBackground: colors.text,
    onSurface: colors.text,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.secondaryText,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: colors.outline,
    onErrorContainer: colors.error,
    outlineVariant: colors.divider,
    scrim: colors.shadow,
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

function createTheme(baseTheme, colors) {
  return {
    ...baseTheme,
    colors: {...createMaterialColors(colors), ...colors},
    fonts: configureFonts({
      config: {fontFamily: FONTS.regular, fontWeight: 'normal'},
    }),
  };
}

export const lightTheme = createTheme(MD3LightTheme, lightColors);
export const darkTheme = createTheme(MD3DarkTheme, darkColors);
