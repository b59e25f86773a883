import { distanceM, MINUTE_MS, SECOND_MS, type Clock, type LatLon } from "@orloj/common";
import * as Location from "expo-location";
import { AppState } from "react-native";
import { create, createStore } from "zustand";

export interface Fix extends LatLon {
  /** The radius within which the phone probably was. */
  accuracyM: number;
  metresPerSecond: number;
  /** Epoch milliseconds on the device's clock. */
  seenAt: number;
}

/** `off` means that the app may ask for the position, but the phone's location is switched off. */
export type LocationAccess = "checking" | "unasked" | "granted" | "denied" | "off";

interface Whereabouts {
  access: LocationAccess;
  fix?: Fix;
  /** Follows the fix in strides, so that its jitter renders and fetches nothing. */
  position?: LatLon;
}

const STRIDE_M = 20;
const UNKNOWN_ACCURACY_M = 1000;
const FORGET_AFTER_MS = 10 * MINUTE_MS;
const SILENCE_MS = 10 * SECOND_MS;
const NOWHERE = { fix: undefined, position: undefined };

const PRECISELY = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 2 * SECOND_MS,
  distanceInterval: 0,
  // Android's dialog would return each time that the app comes to the front.
  mayShowUserSettingsDialog: false,
  // Browsers otherwise repeat their first fix.
  maximumAge: 0,
};

// Wi-Fi and masts give this with the satellite receiver off.
const ROUGHLY = { ...PRECISELY, accuracy: Location.Accuracy.Balanced, timeInterval: SILENCE_MS };

const precisionClaims = createStore(() => 0);

/** Fixes are precise until its result is called. With no such claim they spare the battery. */
export function claimPrecision(): () => void {
  precisionClaims.setState((count) => count + 1);
  return () => precisionClaims.setState((count) => count - 1);
}

export const useWhereabouts = create<Whereabouts>(() => ({ access: "checking" }));

function record(location: Location.LocationObject | null): void {
  const { position } = useWhereabouts.getState();
  if (!location) return;
  const { latitude: lat, longitude: lon, accuracy, speed } = location.coords;
  const here = { lat, lon };
  useWhereabouts.setState({
    position: position && distanceM(position, here) < STRIDE_M ? position : here,
    fix: {
      ...here,
      accuracyM: accuracy ?? UNKNOWN_ACCURACY_M,
      // iOS reports an unknown speed as -1.
      metresPerSecond: Math.max(0, speed ?? 0),
      seenAt: location.timestamp,
    },
  });
}

async function learnAccess(permission: Promise<Location.LocationPermissionResponse>) {
  let access: LocationAccess;
  try {
    const { status } = await permission;
    if (status === Location.PermissionStatus.GRANTED)
      access = (await Location.hasServicesEnabledAsync()) ? "granted" : "off";
    else if (status === Location.PermissionStatus.DENIED) access = "denied";
    // A prompt that was dismissed leaves no trace in the system, and mustn't come back by itself.
    else access = useWhereabouts.getState().access === "denied" ? "denied" : "unasked";
  } catch {
    access = "off";
  }
  useWhereabouts.setState({ access, ...(access !== "granted" && NOWHERE) });
  return access;
}

/** Shows the system's prompt, where the system still allows one. */
export const askForLocation = (): Promise<LocationAccess> =>
  learnAccess(Location.requestForegroundPermissionsAsync());

/** Takes fixes until its result is called. One that fails only leaves the last fix to age. */
function takeFixes(options: Location.LocationOptions): () => void {
  let isStopped = false;
  let silence: ReturnType<typeof setTimeout> | undefined;

  // A watcher is as silent at a standstill as in a garage. Only asking tells the two apart.
  function receive(location: Location.LocationObject | null) {
    if (isStopped) return;
    record(location);
    clearTimeout(silence);
    silence = setTimeout(() => {
      Location.getCurrentPositionAsync(options).then(receive, () => receive(null));
    }, SILENCE_MS);
  }

  Location.getLastKnownPositionAsync({ maxAge: FORGET_AFTER_MS }).then(
    (location) => receive(useWhereabouts.getState().fix ? null : location),
    () => receive(null),
  );
  const watching = Location.watchPositionAsync(options, receive).catch(() => undefined);

  return () => {
    isStopped = true;
    clearTimeout(silence);
    void watching.then((watcher) => watcher?.remove());
  };
}

/** Takes fixes for as long as the app is in front and is allowed to. */
function follow(deviceClock: Clock): () => void {
  let stopFixes: (() => void) | undefined;
  let inForce: Location.LocationOptions | undefined;

  function startOrStop() {
    const isWanted =
      useWhereabouts.getState().access === "granted" && AppState.currentState !== "background";
    const manner = precisionClaims.getState() > 0 ? PRECISELY : ROUGHLY;
    const wanted = isWanted ? manner : undefined;
    if (wanted === inForce) return;
    inForce = wanted;
    stopFixes?.();
    stopFixes = wanted && takeFixes(wanted);
  }

  function review() {
    const { fix } = useWhereabouts.getState();
    if (fix && deviceClock.now().getTime() - fix.seenAt > FORGET_AFTER_MS)
      useWhereabouts.setState(NOWHERE);
    startOrStop();
    void learnAccess(Location.getForegroundPermissionsAsync());
  }

  const unsubscribe = useWhereabouts.subscribe(startOrStop);
  const ignoreClaims = precisionClaims.subscribe(startOrStop);
  const waking = AppState.addEventListener("change", review);
  review();

  return () => {
    unsubscribe();
    ignoreClaims();
    waking.remove();
    stopFixes?.();
  };
}

let followers = 0;
let stopFollowing: (() => void) | undefined;

/** Keeps `useWhereabouts` current until its result is called. All callers share one watcher. */
export function followPosition(deviceClock: Clock): () => void {
  if (followers++ === 0) stopFollowing = follow(deviceClock);
  return () => {
    if (--followers === 0) stopFollowing?.();
  };
}
