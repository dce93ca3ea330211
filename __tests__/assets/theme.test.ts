import { DARK, LIGHT } from '../../src/assets/styles/theme';

// As defined by WCAG 2.
function luminance(colour) {
  const [red, green, blue] = colour
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

it.each([
  ['light', LIGHT],
  ['dark', DARK],
])('keeps text at a contrast of 4.5 in the %s palette', (_, palette) => {
  const pairs = Object.entries(palette.tints).flatMap(([tone, tint]) => [
    ...[palette.background, palette.card, palette.onAccent, tint].map(
      ground => [palette[tone], ground],
    ),
    [palette.text, tint],
  ]);
  expect(pairs.filter(pair => contrast(pair) < 4.5)).toEqual([]);
});
