import { PERSON_COLORS, THEMES } from '..';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listPairsBelowRatio(colorPairs, minimumRatio) {
  return colorPairs.filter(pair => {
    const luminances = pair.map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05) < minimumRatio;
  });
}

describe.each(Object.values(THEMES).flatMap(Object.values))(
  'the $scheme $mode theme',
  ({ colors, tones }) => {
    it('gives every text pair a contrast of 4.5', () => {
      const tonePairs = Object.values(tones).flatMap(({ foreground, background }) => [
        [foreground, background],
        [foreground, colors.card],
        [foreground, colors.page],
        [colors.onPrimary, foreground],
        [colors.text, background],
        [colors.secondaryText, background],
      ]);
      const surfacePairs = [colors.card, colors.page].flatMap(surface => [
        [colors.text, surface],
        [colors.secondaryText, surface],
      ]);
      expect(listPairsBelowRatio([...tonePairs, ...surfacePairs], 4.5)).toEqual([]);
    });

    it('gives control outlines a contrast of 3', () => {
      const outlinePairs = [colors.card, colors.page].map(surface => [colors.outline, surface]);
      expect(listPairsBelowRatio(outlinePairs, 3)).toEqual([]);
    });
  },
);

it("gives every person's initial a contrast of 4.5", () => {
  expect(listPairsBelowRatio(PERSON_COLORS.map(Object.values), 4.5)).toEqual([]);
});
