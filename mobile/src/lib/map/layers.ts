import type Ionicons from "@expo/vector-icons/Ionicons";

export type Expression = readonly [operator: string, ...operands: unknown[]];
type StyleValue = string | number | boolean | readonly unknown[];

interface LayerOf<Type extends string, Prefix extends string = Type> {
  id: string;
  type: Type;
  minzoom?: number;
  maxzoom?: number;
  filter?: Expression;
  layout?: Partial<Record<`${Prefix}-${string}`, StyleValue>>;
  paint?: Partial<Record<`${Prefix}-${string}`, StyleValue>>;
}

/**
 * A layer as the style specification writes it. Every engine draws it, so it keeps to what Mapbox
 * and MapLibre share, and names no font.
 */
export type MapLayer =
  | LayerOf<"fill">
  | LayerOf<"line">
  | LayerOf<"circle">
  | LayerOf<"symbol", "symbol" | "text" | "icon">;

/** From the bottom up. Each source of a map takes a level of its own. */
export const MAP_LEVELS = [
  // Under the areas, whose labels it would hide.
  "highlight",
  "areas",
  "routes",
  "stops",
  "vehicles",
  "pins",
  "landmarks",
  "position",
] as const;
export type MapLevel = (typeof MAP_LEVELS)[number];

/** An unseen layer marks the top of each level, so a source finds its place whenever it mounts. */
export const ceilingOf = (level: MapLevel): string => `ceiling-of-${level}`;

type Glyph = keyof typeof Ionicons.glyphMap;

// Base maps bring images of their own with names such as "car".
const ICON_PREFIX = "ionicon-";
export const MAP_ICON_SIZE = 16;

/** An `icon-image` that draws one of the app's icons in white. */
export const mapIcon = (glyph: Glyph): string => ICON_PREFIX + glyph;

export const glyphOf = (imageId: string): Glyph | undefined =>
  imageId.startsWith(ICON_PREFIX) ? (imageId.slice(ICON_PREFIX.length) as Glyph) : undefined;
