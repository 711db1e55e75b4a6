// Each weight is its own family: Android ignores fontWeight on loaded fonts.
export const FONTS = {
  regular: 'FiraSans_400Regular',
  medium: 'FiraSans_500Medium',
  semibold: 'FiraSans_600SemiBold',
  estonian: 'Literata_400Regular',
  estonianSemibold: 'Literata_600SemiBold',
};

// Large styles stop growing with the system font size here, as system titles do.
export const MAX_SCALED_FONT_SIZE = 52;

const createStyle = (fontFamily, fontSize, lineHeight) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const ESTONIAN_TEXT_STYLES = {
  headword: createStyle(FONTS.estonianSemibold, 42, 54),
  estonianHeading: createStyle(FONTS.estonianSemibold, 28, 38),
  estonianTitle: createStyle(FONTS.estonianSemibold, 19, 27),
  estonianBody: createStyle(FONTS.estonian, 16, 24),
  estonianSecondary: createStyle(FONTS.estonian, 14, 21),
};

export const TEXT_STYLES = {
  ...ESTONIAN_TEXT_STYLES,
  screenTitle: createStyle(FONTS.semibold, 30, 38),
  heading: createStyle(FONTS.medium, 21, 28),
  title: createStyle(FONTS.medium, 19, 25),
  button: createStyle(FONTS.semibold, 17, 22),
  bodyStrong: createStyle(FONTS.semibold, 16, 22),
  body: createStyle(FONTS.regular, 16, 22),
  secondaryStrong: createStyle(FONTS.semibold, 14, 20),
  secondary: createStyle(FONTS.regular, 14, 20),
  captionStrong: createStyle(FONTS.semibold, 12, 16),
  caption: createStyle(FONTS.regular, 12, 16),
};
