import Ionicons from "@expo/vector-icons/Ionicons";
import type { Map as MapLibre } from "maplibre-gl";
import { mapColours } from "@/constants/map-colours";
import { glyphOf, MAP_ICON_SIZE } from "@/lib/map/layers";

const PIXEL_RATIO = 2;
const SIDE = MAP_ICON_SIZE * PIXEL_RATIO;

/** Draws an icon from the icon font, which the app loads before it shows anything. */
export function addIcon(map: MapLibre, imageId: string): void {
  const glyph = glyphOf(imageId);
  const pen = new OffscreenCanvas(SIDE, SIDE).getContext("2d", { willReadFrequently: true });
  if (!glyph || !pen || map.hasImage(imageId)) return;

  pen.font = `${SIDE}px ${Ionicons.getFontFamily()}`;
  pen.fillStyle = mapColours.light.onPin;
  pen.textBaseline = "top";
  pen.fillText(String.fromCodePoint(Number(Ionicons.glyphMap[glyph])), 0, 0);
  map.addImage(imageId, pen.getImageData(0, 0, SIDE, SIDE), { pixelRatio: PIXEL_RATIO });
}
