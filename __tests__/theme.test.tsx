import { getInkStyle } from '../src/cards/inkStyle';
import { INK_COLORS } from '../src/models/objectTypes/drawing';
import { TYPE_COLORS } from '../src/models/records';
import { themes, TONE_COLORS } from '../src/theme';

function parseChannels(hexColor: string) {
  return hexColor.match(/\w\w/g)!.map(channel => parseInt(channel, 16) / 255);
}

function blendColors(overlay: string, backdrop: string) {
  const channels = parseChannels(overlay);
  const alpha = channels[3];
  return parseChannels(backdrop).map(
    (channel, index) => channels[index] * alpha + channel * (1 - alpha),
  );
}

/** Relative luminance as defined by WCAG 2. */
function computeLuminance(channels: number[]) {
  const [red, green, blue] = channels.map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: number[], second: number[]) {
  const luminances = [first, second].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([themes.light, themes.dark])('$colorScheme theme', theme => {
  describe.each(['surface', 'background'] as const)('on %s', backdrop => {
    test.each(TYPE_COLORS)(
      'the %s icon has 3:1 contrast on its tile',
      color => {
        const { icon, tile } = theme.typeColors[color];

        const contrast = computeContrast(
          parseChannels(icon),
          blendColors(tile, theme.colors[backdrop]),
        );

        expect(contrast).toBeGreaterThanOrEqual(3);
      },
    );

    test('an unchecked control has 3:1 contrast', () => {
      const contrast = computeContrast(
        parseChannels(theme.colors.controlOutline),
        parseChannels(theme.colors[backdrop]),
      );

      expect(contrast).toBeGreaterThanOrEqual(3);
    });
  });

  test.each(INK_COLORS)('the %s pen has 3:1 contrast on the canvas', color => {
    const contrast = computeContrast(
      parseChannels(getInkStyle({ tool: 'pen', color }, theme).color),
      parseChannels(theme.colors.surface),
    );

    expect(contrast).toBeGreaterThanOrEqual(3);
  });

  test.each([
    ...Object.values(TONE_COLORS),
    { foreground: 'textSecondary', background: 'background' },
    { foreground: 'textSecondary', background: 'surfaceMuted' },
    { foreground: 'textSecondary', background: 'primaryTint' },
    { foreground: 'onPrimary', background: 'primaryStrong' },
    { foreground: 'onPrimary', background: 'error' },
    { foreground: 'onAppBar', background: 'appBarControl' },
    { foreground: 'inversePrimary', background: 'inverseSurface' },
  ] as const)(
    '$foreground text has 4.5:1 contrast on $background',
    ({ foreground, background }) => {
      const contrast = computeContrast(
        parseChannels(theme.colors[foreground]),
        parseChannels(theme.colors[background]),
      );

      expect(contrast).toBeGreaterThanOrEqual(4.5);
    },
  );
});
