import { FillLayer, MapView } from "@rnmapbox/maps";
import * as Sentry from "@sentry/react-native";
import { configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getItemAsync } from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import "../index";

configure({ asyncUtilTimeout: 60_000 });

const claims = Buffer.from(JSON.stringify({ sub: "driver", exp: 1e10 })).toString("base64url");
const user = { id: "driver", email: "driver@example.test", locale: "en", expiryLeadMin: 10 };
const answers = {
  "/auth/login": { accessToken: `header.${claims}.signature`, refreshToken: "refresh", user },
  "/me": user,
  "/zones": { type: "FeatureCollection", features: [] },
  "/lines": [{ id: "L22", code: "22", name: "", mode: "tram", colour: "#7A0603", night: false }],
};

globalThis.fetch = async (url) => ({
  ok: true,
  status: 200,
  headers: new Map([["Content-Type", "application/json"]]),
  json: async () => answers[url.replace("https://orloj.example/api/v1", "").split("?")[0]] ?? [],
});

test("loading the entry defines the geofence task and starts crash reports without breadcrumbs", () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }),
  );
});

test("a driver signs in, gets the Mapbox map and can open every tab", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);

  fireEvent.changeText(await screen.findByLabelText("E-mail"), user.email);
  fireEvent.changeText(screen.getByLabelText("Password"), "correct horse battery");
  fireEvent.press(screen.getByRole("button", { name: "Sign in" }));
  await screen.findByText("Where to?", { exact: false });
  expect(await getItemAsync("orloj.tokens")).toContain("refresh");

  const layout = { nativeEvent: { layout: { width: 390, height: 800 } } };
  fireEvent(screen.UNSAFE_getByType(MapView).children[0], "layout", layout);
  await waitFor(() => {
    expect(screen.UNSAFE_getAllByType(FillLayer).map(({ props }) => props.id)).toContain(
      "zone-fills",
    );
  });

  fireEvent.press(screen.getByText("Parking"));
  expect(await screen.findByText("No parking yet — pick a zone on the map.")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Transport"));
  expect(await screen.findByLabelText("Tram 22")).toBeOnTheScreen();
  fireEvent.press(screen.getByText("Account"));
  expect(await screen.findByText(user.email)).toBeOnTheScreen();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});
