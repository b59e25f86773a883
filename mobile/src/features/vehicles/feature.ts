import type { Vehicle } from "@orloj/common";
import type { Feature } from "@/lib/navigation";
import { VehicleFormPage } from "./pages/vehicle-form-page";
import { VehiclesPage } from "./pages/vehicles-page";

declare module "@/lib/navigation" {
  interface Pages {
    Vehicles: undefined;
    VehicleForm: { vehicle: Vehicle } | undefined;
  }
}

export const vehiclesFeature: Feature = {
  pages: { Vehicles: VehiclesPage, VehicleForm: VehicleFormPage },
};
