import { darkColors, lightColors, toneColors } from './colors';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_, colors) => {
  test.each(['text', 'secondary', 'accent', 'danger', 'warning', 'done'])(
    '%s text has 7:1 on every ground',
    (ink) => {
      for (const ground of ['page', 'panel', 'card', 'tabBar'])
        expect(contrast(colors[ink], colors[ground])).toBeGreaterThan(7);
    },
  );

  test.each(['danger', 'warning', 'done', 'info', 'neutral'])(
    '%s has 7:1 on its tint',
    (tone) => {
      const { ink, tint } = toneColors(colors, tone);
      expect(contrast(ink, tint)).toBeGreaterThan(7);
    },
  );

  test('a filled button has 7:1', () => {
    expect(contrast(colors.onAccent, colors.accent)).toBeGreaterThan(7);
  });
});
