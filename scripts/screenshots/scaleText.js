import {MAX_SCALED_FONT_SIZE} from '../../src/theme/typography.js';

/** Approximates the phone's font size setting, which react-native-web ignores. */
export function scaleText(page, fontScale) {
  return page.evaluate(
    ({scale, maxFontSize}) => {
      const measurements = [...document.querySelectorAll('[dir], span, input')]
        .filter(element => !element.closest('[role=tablist]'))
        .map(element => {
          const {fontFamily, fontSize, lineHeight} = getComputedStyle(element);
          return {element, fontFamily, fontSize, lineHeight};
        })
        .filter(({fontFamily}) => /Fira|Literata/.test(fontFamily));

      for (const {element, fontSize, lineHeight} of measurements) {
        const factor = Math.min(scale, maxFontSize / parseFloat(fontSize));
        element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
        element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
      }
    },
    {scale: fontScale, maxFontSize: MAX_SCALED_FONT_SIZE},
  );
}
