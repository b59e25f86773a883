import { accountErrors, type AccountRoutes } from "./accounts/contract";
import { vehicleErrors, type VehicleRoutes } from "./vehicles/contract";
import { cardErrors, type CardRoutes } from "./cards/contract";
import { zoneErrors, type ZoneRoutes } from "./zones/contract";
import { sessionErrors, type SessionRoutes } from "./sessions/contract";
import { documentErrors, type DocumentRoutes } from "./documents/contract";
import { transitErrors, type TransitRoutes } from "./transit/contract";
import { journeyErrors, type JourneyRoutes } from "./journeys/contract";
import { placeErrors, type PlaceRoutes } from "./places/contract";
import type { MobilityRoutes } from "./mobility/contract";
import { generalErrors } from "./contract";

/**
 * Every call of the API, keyed by method and path. An entry may hold `params`, `query`, `headers`
 * and `body`, always holds `response`, and has `signedIn: true` when it needs an access token.
 * The server's routers, the phone's client and the API docs are all typed from here.
 */
export interface Routes
  extends
    AccountRoutes,
    VehicleRoutes,
    CardRoutes,
    ZoneRoutes,
    SessionRoutes,
    DocumentRoutes,
    TransitRoutes,
    JourneyRoutes,
    PlaceRoutes,
    MobilityRoutes {
  "GET /health/ready": { response: { status: "ready" } };
}

export type RouteKey = keyof Routes;
export type PrivateRouteKey = {
  [K in RouteKey]: Routes[K] extends { signedIn: true } ? K : never;
}[RouteKey];
export type PublicRouteKey = Exclude<RouteKey, PrivateRouteKey>;

export const REQUEST_PARTS = ["params", "query", "headers", "body"] as const;
export type RequestPart = (typeof REQUEST_PARTS)[number];
export type RequestOf<K extends RouteKey> = Pick<Routes[K], keyof Routes[K] & RequestPart>;
export type ResponseOf<K extends RouteKey> = Routes[K]["response"];

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export function splitRouteKey(key: RouteKey): { method: Method; path: string } {
  const [method, path] = key.split(" ") as [Method, string];
  return { method, path };
}

/** Each error code with its English text, which the API and the English app both use. */
export const errorMessages = {
  ...generalErrors,
  ...accountErrors,
  ...vehicleErrors,
  ...cardErrors,
  ...zoneErrors,
  ...sessionErrors,
  ...documentErrors,
  ...transitErrors,
  ...journeyErrors,
  ...placeErrors,
};
export type ErrorCode = keyof typeof errorMessages;

export interface ErrorBody {
  status: "error";
  code: ErrorCode;
  message: string;
  /** The input at fault. */
  field?: string;
  /** Facts needed to recover, such as the new price or the session to extend. */
  details?: Record<string, string | number>;
}
