import { PALETTES } from '@/hooks/palettes';

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(a: string, b: string): number {
  const luminances = [a, b].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each(Object.values(PALETTES))('keeps a text contrast of 4.5 in the $theme theme', (palette) => {
  const fills = [palette.success, palette.warning, palette.danger, ...Object.values(palette.hues)];
  const texts = [palette.text, palette.textMuted, palette.textFaint, ...fills];
  const pairs = [
    ...[palette.page, palette.card, palette.inset].flatMap((background) =>
      texts.map((text) => ({ text, background })),
    ),
    ...fills.map((background) => ({ text: palette.textOnFill, background })),
    ...[palette.sketch.label, palette.sketch.gridLabel].map((text) => ({
      text,
      background: palette.sketch.sea,
    })),
  ];
  expect(pairs.filter(({ text, background }) => getContrast(text, background) < 4.5)).toEqual([]);
});

it('has no blue, and so no white, at night', () => {
  const blueChannels = [...JSON.stringify(PALETTES.night).matchAll(/#....(..)/g)].map(
    (match) => match[1],
  );
  expect(new Set(blueChannels)).toEqual(new Set(['00']));
});
