import { expect } from "@playwright/test";

// Moving vehicles keep a map from ever being idle, so nothing here waits for that.

const frontMap = (page) => page.getByTestId("map");

/** Waits until the map in front is at rest and has drawn its base map, and something of `layers`. */
export async function waitForMap(page, ...layers) {
  const isDrawn = ({ maplibre: map }) =>
    Boolean(map?.getSource("basemap")) && map.isSourceLoaded("basemap") && !map.isMoving();
  await expect.poll(() => frontMap(page).evaluate(isDrawn), "the base map is drawn").toBe(true);
  for (const layer of layers)
    await expect.poll(() => drawnOn(page, layer), `${layer} is drawn`).not.toEqual([]);
}

/** The properties of what a layer shows in view now, with `lat` and `lon` for points. */
export const drawnOn = (page, layer) =>
  frontMap(page).evaluate(({ maplibre: map }, id) => {
    if (!map?.getLayer(id)) return [];
    return map.queryRenderedFeatures({ layers: [id] }).map(({ properties, geometry }) => {
      const [lon, lat] = geometry.coordinates;
      return { ...properties, ...(geometry.type === "Point" && { lat, lon }) };
    });
  }, layer);

export const cameraOf = (page) =>
  frontMap(page).evaluate(({ maplibre: map }) => {
    const { lat, lng } = map.getCenter();
    return { lat, lon: lng, zoom: map.getZoom() };
  });

export async function moveMap(page, { lat, lon }, zoom = 16) {
  await waitForMap(page);
  await frontMap(page).evaluate(({ maplibre: map }, camera) => void map.jumpTo(camera), {
    center: [lon, lat],
    zoom,
  });
}

/** Taps a place in view. To reach one out of view or under a button, call `moveMap` first. */
export async function tapMap(page, { lat, lon }) {
  await waitForMap(page);
  const { x, y } = await frontMap(page).evaluate(
    ({ maplibre: map }, place) => ({ ...map.project(place) }),
    [lon, lat],
  );
  await frontMap(page).click({ position: { x, y } });
}
