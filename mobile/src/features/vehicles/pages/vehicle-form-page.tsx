import { useState } from "react";
import type { PageProps } from "@/lib/navigation";
import { useVehicles } from "../api/vehicles";
import { VehicleForm } from "../components/vehicle-form";

export function VehicleFormPage({ route }: PageProps<"VehicleForm">) {
  const { data: vehicles } = useVehicles();
  // As it was on opening, so that the form holds still while saving or deleting changes the list.
  const [vehicle] = useState(() => vehicles?.find(({ id }) => id === route.params?.vehicleId));
  return <VehicleForm vehicle={vehicle} />;
}
