import { ACCENTS } from '@/constants/accents';
import { BACKDROP_OPACITY, THEME_IDS } from '@/constants/themes';
import { getTheme } from './themeColors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;

const toChannels = (color) =>
  color
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);

/** The colour seen when each layer is laid over the previous ones. */
function flattenLayers(layers) {
  return layers
    .map(toChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

/** As WCAG 2 defines it. */
function getContrast(foreground, layers) {
  const [darker, lighter] = [toChannels(foreground), flattenLayers(layers)]
    .map((channels) =>
      channels.map((value) =>
        value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
      ),
    )
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue)
    .sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs({ colors, gradient }) {
  // No backdrop lays more than BACKDROP_OPACITY of the accent over the page.
  const backdrop = colors.accent + Math.round(BACKDROP_OPACITY * 255).toString(16);
  const grounds = [
    [colors.page],
    [colors.page, backdrop],
    [colors.card],
    [colors.surface],
    [colors.input],
  ];
  const pairEach = (names, layerLists) =>
    names.flatMap((name) => layerLists.map((layers) => ({ name, layers })));
  return [
    ...pairEach(['text', 'muted', 'accent', 'error', 'success', 'warning', 'info'], grounds),
    ...pairEach(
      ['text', 'muted', 'accent'],
      grounds.map((layers) => [...layers, colors.accentTint]),
    ),
    ...pairEach(
      ['text'],
      grounds.map((layers) => [...layers, colors.neutralFill]),
    ),
    ...['error', 'success', 'warning', 'info'].map((name) => ({
      name,
      layers: [colors[`${name}Tint`]],
    })),
    ...pairEach(
      ['onFill'],
      [...gradient, colors.accentFill, colors.dangerFill].map((fill) => [fill]),
    ),
    // The memory badge lies on the gradient's dark end.
    { name: 'onFill', layers: [gradient[0], colors.onFillBorder] },
  ];
}

describe.each(THEME_IDS.flatMap((id) => ['day', 'night'].map((mode) => [id, mode])))(
  '%s by %s',
  (id, mode) => {
    test('text has a contrast of 4.5 with every accent and backdrop', () => {
      const failures = Object.keys(ACCENTS).flatMap((accentId) => {
        const theme = getTheme(id, mode, accentId);
        return listTextPairs(theme)
          .filter(({ name, layers }) => getContrast(theme.colors[name], layers) < MIN_TEXT_CONTRAST)
          .map(({ name, layers }) => `${accentId}: ${name} on ${layers}`);
      });
      expect(failures).toEqual([]);
    });

    test('an input outline has a contrast of 3 with its card', () => {
      const { colors } = getTheme(id, mode);
      expect(getContrast(colors.outline, [colors.card])).toBeGreaterThanOrEqual(
        MIN_OUTLINE_CONTRAST,
      );
    });
  },
);
