/** Red, green and blue of `#rrggbb`, each from 0 to 1. */
export const channelsOf = (hex: string): number[] =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

function luminance(channels: number[]): number {
  const [red = 0, green = 0, blue = 0] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** As WCAG defines it: text needs 4.5. */
export function contrastRatio(one: number[], other: number[]): number {
  const ratio = (luminance(one) + 0.05) / (luminance(other) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** White or black, for text on a colour that a feed chose. */
export const readableOn = (hex: string): string =>
  contrastRatio(channelsOf(hex), [1, 1, 1]) >= 4.5 ? "#ffffff" : "#000000";
