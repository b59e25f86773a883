import AsyncStorage from "@react-native-async-storage/async-storage";
import { FillLayer, MapView } from "@rnmapbox/maps";
import * as Sentry from "@sentry/react-native";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { dismissAllNotificationsAsync } from "expo-notifications";
import { getItemAsync } from "expo-secure-store";
import { defineTask } from "expo-task-manager";
import { Linking } from "react-native";
import { gatewayReturnUrl } from "@/features/cards";
import "../index";

configure({ asyncUtilTimeout: 60_000 });

const ANYWHERE = { includeHiddenElements: true };

const user = { id: "driver", email: "driver@example.test", locale: "en", expiryLeadMin: 10 };

function signInOf(user) {
  const claims = Buffer.from(JSON.stringify({ sub: user.id, exp: 1e10 })).toString("base64url");
  return { accessToken: `header.${claims}.signature`, refreshToken: "refresh", user };
}

const answers = {
  "/auth/login": signInOf(user),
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
  const map = await waitFor(() => screen.UNSAFE_getByType(MapView));
  fireEvent(map.children[0], "layout", layout);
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
  expect(await screen.findByText(/driver.?@/)).toBeOnTheScreen();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

/** A phone hands a link to the running app, where a browser starts it afresh. */
function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  act(() => listener({ url }));
}

test("the gateway's page, returning by a link, leaves the card form where it was", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  for (const step of ["Account", "Cards", "Add card"])
    fireEvent.press(await screen.findByText(step));
  await screen.findByText("New card");

  openLink(gatewayReturnUrl());
  expect(screen.getByText("New card")).toBeOnTheScreen();
});

test("a link into another account leaves nothing of the first on any tab or in the tray", async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  const parked = {
    id: "session",
    state: "active",
    plateSnapshot: "1AB2345",
    zoneCode: "P1-0101",
    zoneType: "mixed",
  };
  const times = { startAt: "2099-01-01T10:00Z", endAt: "2099-01-01T11:00Z" };
  answers["/sessions"] = [{ ...parked, ...times, payments: [], notifications: [] }];
  await AsyncStorage.removeItem("orloj.queries");
  render(<Root />);
  fireEvent.press(await screen.findByText("Account"));
  await screen.findByText(/driver.?@/);
  await screen.findByText("1AB2345", ANYWHERE);

  const next = { ...user, id: "next", email: "next@example.test" };
  Object.assign(answers, {
    "/auth/link/preview": { purpose: "signIn", hasAccount: true, email: next.email },
    "/auth/link/redeem": signInOf(next),
  });
  openLink("orloj://link?token=secret");
  const signIn = await screen.findByRole("button", { name: "Sign in" });
  Object.assign(answers, { "/me": next, "/sessions": [] });
  expect(dismissAllNotificationsAsync).not.toHaveBeenCalled();
  fireEvent.press(signIn);

  await screen.findByText("Where to?", { exact: false });
  expect(screen.queryByText(/1AB2345|driver.?@/, ANYWHERE)).not.toBeOnTheScreen();
  expect(await screen.findByText(/next.?@/, ANYWHERE)).toBeOnTheScreen();
  expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
