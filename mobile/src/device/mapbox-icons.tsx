import Ionicons from "@expo/vector-icons/Ionicons";
import { Images, type ImageEntry } from "@rnmapbox/maps";
import { memo, useState } from "react";
import { mapColours } from "@/constants/map-colours";
import { glyphOf, MAP_ICON_SIZE } from "@/lib/map/layers";

/** Draws each icon from the icon font when a layer first asks for it. */
export const MapboxIcons = memo(function MapboxIcons() {
  const [images, setImages] = useState<Record<string, ImageEntry>>({});

  async function draw(imageId: string) {
    const glyph = glyphOf(imageId);
    if (!glyph || imageId in images) return;
    const image = await Ionicons.getImageSource(glyph, MAP_ICON_SIZE, mapColours.light.onPin);
    if (image) setImages((drawn) => ({ ...drawn, [imageId]: { image } }));
  }

  return <Images images={images} onImageMissing={(imageId) => void draw(imageId)} />;
});
