import { describe, expect, test } from "vitest";
import { channelsOf, contrastRatio } from "@/lib/contrast";
import { palettes, TINT_OPACITY, TONES } from "./palette";

const tintOver = (colour, surface) =>
  channelsOf(surface).map(
    (under, index) => under + (channelsOf(colour)[index] - under) * TINT_OPACITY,
  );

describe.each(Object.entries(palettes))("the %s palette", (_scheme, palette) => {
  test.each(["text", "soft", ...TONES])("%s reads on every surface and on its own tint", (name) => {
    const surfaces = [palette.ground, palette.card, palette.tile, palette.raised].map(channelsOf);
    for (const surface of [...surfaces, tintOver(palette[name], palette.card)]) {
      expect(contrastRatio(channelsOf(palette[name]), surface)).toBeGreaterThanOrEqual(4.5);
    }
  });

  test.each(["accentFill", "dangerFill"])("a button's label reads on %s", (name) => {
    expect(
      contrastRatio(channelsOf(palette.onFill), channelsOf(palette[name])),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
