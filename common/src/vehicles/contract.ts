import type { ById, FileContent, Instant } from "../contract";

export const MAX_VEHICLES = 100;
export const MAX_VEHICLE_DESCRIPTION_LENGTH = 100;
/** The longer side of a stored photo, in pixels. */
export const VEHICLE_PHOTO_SIZE = 960;

export interface Vehicle {
  id: string;
  userId: string;
  plate: string;
  description: string | null;
  /** A path on this server that needs the owner's token. It changes whenever the photo does. */
  photoUrl: string | null;
  lastUsedAt: Instant | null;
}

export interface VehicleDetails {
  plate: string;
  description?: string | null;
}

export interface VehicleRoutes {
  /** The one used last comes first. */
  "GET /vehicles": { signedIn: true; response: Vehicle[] };
  "POST /vehicles": { signedIn: true; body: VehicleDetails; response: Vehicle };
  "PATCH /vehicles/:id": {
    signedIn: true;
    params: ById;
    body: Partial<VehicleDetails>;
    response: Vehicle;
  };
  "DELETE /vehicles/:id": { signedIn: true; params: ById; response: undefined };
  "GET /vehicles/:id/photo": { signedIn: true; params: ById; response: FileContent };
  "PUT /vehicles/:id/photo": {
    signedIn: true;
    params: ById;
    body: { base64: string };
    response: Vehicle;
  };
  "DELETE /vehicles/:id/photo": { signedIn: true; params: ById; response: Vehicle };
}

export const vehicleErrors = {
  PLATE_INVALID: "A plate has 2 to 10 characters: letters A–Z and digits.",
  PLATE_TAKEN: "You already have a vehicle with this plate.",
  TOO_MANY_VEHICLES: `An account holds up to ${MAX_VEHICLES} vehicles. Delete one first.`,
  PHOTO_UNREADABLE: "We couldn't read that photo. Use a JPEG, PNG or WebP picture.",
};
