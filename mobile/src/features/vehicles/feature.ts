import type { Feature } from "@/lib/navigation";

declare module "@/lib/navigation" {
  interface Pages {
    Vehicles: undefined;
    VehicleForm: { vehicleId: string } | undefined;
  }
}

export const vehiclesFeature: Feature = {};
