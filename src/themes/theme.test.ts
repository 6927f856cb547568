import Color from 'color';
import {colors, gradients, tiles, toastGradients} from './theme';

const MIN_CONTRAST_RATIO = 4.5;

/** Composites translucent layers, bottom first. */
function compositeLayers(layers) {
  return layers
    .map(layer => Color(layer))
    .reduce((lower, upper) => lower.mix(upper.alpha(1), upper.alpha()));
}

function findLowContrastPairs(textColors, backgrounds) {
  return textColors.flatMap(textColor =>
    backgrounds
      .filter(
        layers =>
          compositeLayers([layers].flat()).contrast(Color(textColor)) <
          MIN_CONTRAST_RATIO,
      )
      .map(layers => `${textColor} on ${layers}`),
  );
}

const {inverse, ...lightTextColors} = colors.text;
const BASE_COLORS = [
  ...gradients.screen,
  ...gradients.highlight,
  ...gradients.sheet,
  colors.background.row,
];

test.each(['subtle', 'selected', 'error', 'genre'])(
  'every text color is readable on the %s surface',
  surfaceName => {
    const backgrounds = BASE_COLORS.map(base => [
      base,
      colors.surface[surfaceName],
    ]);

    expect(
      findLowContrastPairs(Object.values(lightTextColors), backgrounds),
    ).toEqual([]);
  },
);

test.each(['primary', 'raised'])(
  'labels are readable on the %s surface',
  surfaceName => {
    const backgrounds = BASE_COLORS.map(base => [
      base,
      colors.surface[surfaceName],
    ]);

    expect(
      findLowContrastPairs(
        [colors.text.primary, colors.text.secondary],
        backgrounds,
      ),
    ).toEqual([]);
  },
);

test.each(Object.entries(tiles))(
  'the text of the %s tile is readable',
  (_, {gradient, textColor}) => {
    expect(findLowContrastPairs([colors.text[textColor]], gradient)).toEqual(
      [],
    );
  },
);

test('white is readable on filled buttons and toasts', () => {
  const fills = [
    colors.accent.button,
    colors.accent.danger,
    ...Object.values(toastGradients).flat(),
  ];

  expect(findLowContrastPairs([colors.text.primary], fills)).toEqual([]);
});

test('white is readable on a scrim above white artwork', () => {
  const layers = ['white', colors.surface.overlay];

  expect(findLowContrastPairs([colors.text.primary], [layers])).toEqual([]);
});

test('the rating badge is readable', () => {
  expect(findLowContrastPairs([inverse], [colors.accent.rating])).toEqual([]);
});

test('tab labels are readable', () => {
  const {activeTab, inactiveTab, background} = colors.navigation;

  expect(findLowContrastPairs([activeTab, inactiveTab], [background])).toEqual(
    [],
  );
});
