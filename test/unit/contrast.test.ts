import { getKeyDefinition } from '../../components/calculator/keypad/keyDefinitions';
import { TONES } from '../../components/ui/tones';
import { COLORS } from '../../constants/colors';

const createPairs = (foregrounds, backgrounds, minRatio) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background, minRatio })),
  );

const COLOR_PAIRS = [
  // Results and digits.
  ...createPairs(['onResult'], ['result'], 7),
  ...createPairs(['accent'], ['surface'], 7),
  ...createPairs(['text'], ['surface', 'selection', 'key', 'accentMuted'], 7),
  ...createPairs(['onAccent'], ['accent'], 7),
  // Other text.
  ...[...Object.values(TONES), ...['Clear', 'Today', 'Next'].map(getKeyDefinition)].map((pair) => ({
    ...pair,
    minRatio: 4.5,
  })),
  ...createPairs(['text', 'textSecondary', 'accent', 'danger'], ['background', 'surface'], 4.5),
  ...createPairs(['placeholder', 'warning'], ['surface'], 4.5),
  ...createPairs(['textSecondary'], ['divider', 'selection'], 4.5),
  ...createPairs(['onResultSecondary'], ['result'], 4.5),
  ...createPairs(['onHighlight'], ['highlight'], 4.5),
  ...createPairs(['onToast', 'toastAction'], ['toast'], 4.5),
  // Control outlines.
  ...createPairs(['outline'], ['background', 'surface'], 3),
  ...createPairs(['accent'], ['divider'], 3),
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS))('%s theme', (_scheme, colors) => {
  it.each(COLOR_PAIRS)(
    'has $minRatio:1 for $foreground on $background',
    ({ foreground, background, minRatio }) => {
      expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        minRatio,
      );
    },
  );
});

it('checks every colour role except the scrim', () => {
  const checkedRoles = COLOR_PAIRS.flatMap(({ foreground, background }) => [
    foreground,
    background,
  ]);
  expect(Object.keys(COLORS.light).filter((role) => !checkedRoles.includes(role))).toEqual([
    'scrim',
  ]);
});
