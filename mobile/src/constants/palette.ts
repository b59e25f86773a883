const dark = {
  ground: "#010102",
  card: "#0f1011",
  tile: "#141516",
  raised: "#1d1e21",
  border: "#23252a",
  borderStrong: "#34343a",
  text: "#f7f8f8",
  soft: "#d0d6e0",
  muted: "#8a8f98",
  /** For fills. As text it lacks contrast, so text takes `accent`. */
  accentFill: "#5e6ad2",
  onFill: "#ffffff",
  dangerFill: "#dc2626",
  accent: "#828fff",
  success: "#34d399",
  warning: "#fb923c",
  danger: "#f87171",
  info: "#60a5fa",
  zoneBlue: "#60a5fa",
  zonePurple: "#c084fc",
  zoneOrange: "#fb923c",
  scrim: "#0000008c",
  shadow: "#00000080",
};

export type Palette = typeof dark;
export type ColourName = keyof Palette;

const light: Palette = {
  ...dark,
  ground: "#ffffff",
  card: "#f7f8fb",
  tile: "#f1f4f8",
  raised: "#e8edf3",
  border: "#d5dce6",
  borderStrong: "#9aa7ba",
  text: "#101318",
  soft: "#202734",
  muted: "#4b5563",
  accent: "#4a56bb",
  success: "#046c4e",
  warning: "#9a4506",
  danger: "#b91c1c",
  info: "#1d4ed8",
  zoneBlue: "#1d4ed8",
  zonePurple: "#7e22ce",
  zoneOrange: "#a34405",
  scrim: "#00000047",
  shadow: "#0f172a26",
};

export const palettes = { dark, light };
export type Scheme = keyof typeof palettes;

export const TONES = [
  "muted",
  "accent",
  "success",
  "warning",
  "danger",
  "info",
  "zoneBlue",
  "zonePurple",
  "zoneOrange",
] as const;
/** A colour that carries meaning, and reads as text on any surface and on its own tint. */
export type Tone = (typeof TONES)[number];

export const TINT_OPACITY = 0.12;

export const withOpacity = (hex: string, opacity: number): string =>
  hex +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, "0");

/** The fill and border of a badge, banner or icon tile. */
export const tinted = (hex: string) => ({
  backgroundColor: withOpacity(hex, TINT_OPACITY),
  borderColor: withOpacity(hex, 0.35),
});

/** A number plate looks the same by day and by night. */
export const plateColours = { face: "#ffffff", ink: "#101318", band: "#003399", stars: "#ffcc00" };

/** The surface of whatever hovers over the map or a page. */
export const floating = (palette: Palette) => ({
  backgroundColor: palette.card,
  borderWidth: 1,
  borderColor: palette.border,
  boxShadow: `0 2px 10px ${palette.shadow}`,
});
