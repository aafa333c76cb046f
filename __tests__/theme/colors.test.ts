import { avatarColors, darkColors, lightColors } from '@/theme/colors';

/** Each text colour, with every background that it is used on. */
const backgroundsByTextColor = {
  text: ['background', 'surface', 'surfaceTint', 'accentTint', 'successTint', 'dangerTint'],
  textMuted: ['background', 'surface', 'surfaceTint', 'accentTint', 'successTint', 'dangerTint'],
  primary: ['background', 'surface', 'surfaceTint'],
  success: ['background', 'surface', 'successTint'],
  danger: ['background', 'surface', 'dangerTint'],
  background: ['text'],
  onHeader: ['header'],
  onPrimary: ['primary'],
  onAccent: ['accent', 'callNotice'],
  onBubbleOutgoing: ['bubbleOutgoing'],
  callText: ['callBackground', 'callPanel', 'callControl', 'callAccept', 'callEnd'],
  callTextMuted: ['callBackground', 'callPanel', 'callControl'],
};
const colorPairs = Object.entries(backgroundsByTextColor).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

/** Relative luminance as WCAG 2 defines it. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')].map((byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_name, colors) => {
  test.each(colorPairs)('%s on %s has a contrast of at least 7:1', (text, background) => {
    expect(computeContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(7);
  });

  test.each(['background', 'surface'])(
    'an input outline on %s has a contrast of at least 3:1',
    (background) => {
      expect(computeContrast(colors.inputOutline, colors[background])).toBeGreaterThanOrEqual(3);
    },
  );
});

test.each(avatarColors)(
  'an initial on the avatar colour %s has a contrast of at least 7:1',
  (color) => {
    expect(computeContrast(lightColors.onAvatar, color)).toBeGreaterThanOrEqual(7);
  },
);
