import { Dimensions } from 'react-native';

// Creates the CSS rules of the text variants before they are scaled.
import '../../components/ui/AppText';

/**
 * Emulates the system text size, which react-native-web fixes at 1. Call it once, at startup.
 * `FittedText` and icons have inline sizes, so they stay unscaled as on a phone.
 */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  const rules = [...document.styleSheets].flatMap((styleSheet) => [...styleSheet.cssRules]);
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['font-size', 'line-height']) {
      const value = style.getPropertyValue(property);
      if (value.endsWith('px')) style.setProperty(property, `${parseFloat(value) * fontScale}px`);
    }
  }
}
