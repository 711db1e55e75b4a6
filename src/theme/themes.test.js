import {MD3LightTheme} from 'react-native-paper';
import {darkTheme, lightTheme} from './themes.js';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

// WCAG 2 relative luminance.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const COMMON_BACKGROUNDS = [
  'background',
  'surface',
  'primaryContainer',
  'warningContainer',
  'errorContainer',
  'successContainer',
];

const TEXT_COLOR_PAIRS = Object.entries({
  text: [...COMMON_BACKGROUNDS, 'expressionContainers'],
  secondaryText: [...COMMON_BACKGROUNDS, 'expressionContainers', 'divider'],
  primary: COMMON_BACKGROUNDS,
  error: ['background', 'surface', 'errorContainer'],
  success: ['background', 'surface', 'successContainer'],
  onPrimary: ['primary'],
  onError: ['error'],
  onPositive: ['positive'],
  onLevel: ['levels'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
}).flatMap(([text, backgrounds]) =>
  backgrounds.map(background => [text, background]),
);

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (_, colors) => {
  const listColors = value =>
    typeof value === 'string' ? [value] : Object.values(value);

  test.each(TEXT_COLOR_PAIRS)('has readable %s on %s', (text, background) => {
    const contrasts = listColors(colors[background]).map(color =>
      calculateContrast(colors[text], color),
    );

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(['outline', 'star'])('has a visible %s on surface', graphic => {
    expect(
      calculateContrast(colors[graphic], colors.surface),
    ).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });

  test("sets every color role of Paper's default theme", () => {
    expect(Object.keys(colors)).toEqual(
      expect.arrayContaining(Object.keys(MD3LightTheme.colors)),
    );
  });
});
