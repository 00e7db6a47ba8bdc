import { themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a `#RRGGBB` colour, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  function getChannel(offset: number): number {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  }
  return 0.2126 * getChannel(1) + 0.7152 * getChannel(3) + 0.0722 * getChannel(5);
}

function getContrast(foreground: string, background: string): number {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.values(themes))('$colorScheme theme', ({ colors, tones }) => {
  it.each(Object.entries(tones))('keeps the %s tone readable on its tint', (_name, tone) => {
    expect(getContrast(tone.foreground, tone.tint)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['screen', 'surface', 'input', 'chat', 'outgoingBubble'] as const)(
    'keeps muted text readable on the %s background',
    (name) => {
      expect(getContrast(colors.text.muted, colors.background[name])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  it.each(['brand', 'danger', 'unread'] as const)('keeps text readable on the %s fill', (name) => {
    expect(getContrast(colors.text.onFill, colors.fill[name])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});
