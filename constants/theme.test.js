import { ACCENTS } from '@/domain/settings';

import { themeFor } from './theme';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));

function luminance(hex) {
  const [red, green, blue] = hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = ([a, b]) => Math.max(luminance(a), luminance(b)) / Math.min(luminance(a), luminance(b));

test.each([false, true].flatMap((dark) => ACCENTS.map((accent) => [dark, accent])))(
  'text has a contrast of 4.5 (dark: %p, %s)',
  (dark, accent) => {
    const { page, card, inset, thumb, text, secondary, hues, poster } = themeFor(dark, accent);
    const pairs = [
      [secondary, page],
      [secondary, card],
      [poster.text, poster.from],
      ...Object.values(hues).flatMap((hue) => [
        [hue.onSolid, hue.solid],
        [text, hue.tint],
        [hues.grey.text, hue.tint],
        ...[hue.tint, page, card, inset, thumb].map((ground) => [hue.text, ground]),
      ]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  },
);
