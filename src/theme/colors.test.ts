import {darkColors, lightColors, type ColorName} from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const BACKGROUNDS: ColorName[] = [
  'gradientStart',
  'gradientEnd',
  'surface',
  'surfaceVariant',
];
const BANNER_FILLS: ColorName[] = [
  'infoSurface',
  'successSurface',
  'warningSurface',
  'errorSurface',
];

const FILLS_BY_TEXT_COLOR: Array<[ColorName, ColorName[]]> = [
  ['text', [...BACKGROUNDS, ...BANNER_FILLS, 'segmentTrack', 'tabBar']],
  ['text', ['chartFill', 'calendarLevel1', 'calendarLevel2']],
  ['textSecondary', [...BACKGROUNDS, 'segmentTrack', 'divider']],
  ['primary', [...BACKGROUNDS, ...BANNER_FILLS]],
  ['success', [...BACKGROUNDS, 'successSurface']],
  ['warning', [...BACKGROUNDS, 'warningSurface']],
  ['error', [...BACKGROUNDS, 'errorSurface']],
  ['onPrimary', ['primary', 'calendarLevel3', 'calendarLevel4']],
  ['onStop', ['stop']],
  ['onPointsCard', ['pointsCard']],
  ['onPointsCardSecondary', ['pointsCard']],
  ['onMedal', ['gold', 'silver', 'bronze']],
];

/** WCAG's relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return sum + weight * linearValue;
  }, 0);
}

function calculateContrast(...colors: [string, string]) {
  const values = colors.map(color => calculateLuminance(color) + 0.05);
  return Math.max(...values) / Math.min(...values);
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s text has a contrast of 4.5:1 on each of its fills', (_, colors) => {
  const lowContrastPairs = FILLS_BY_TEXT_COLOR.flatMap(([text, fills]) =>
    fills.map(fill => ({
      text,
      fill,
      contrast: calculateContrast(colors[text], colors[fill]),
    })),
  ).filter(({contrast}) => contrast < MIN_TEXT_CONTRAST);

  expect(lowContrastPairs).toEqual([]);
});
