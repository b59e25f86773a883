import { byId } from "../../validators/general.validator";
import { newVehicle, photoUpload, vehicleChanges } from "../../validators/vehicle.validator";
import type { VehicleController } from "../controllers/vehicle.controller";
import { route, type Route } from "../route";

const DUPLICATE = { 409: "The user already has this plate" };

export const vehicleRouter = ({
  vehicleController,
}: {
  vehicleController: VehicleController;
}): Route[] => [
  route("GET /vehicles", {
    summary: "List the user's vehicles, the one used last first",
    signedIn: true,
    handle: vehicleController.list,
  }),
  route("POST /vehicles", {
    summary: "Save a vehicle",
    signedIn: true,
    status: 201,
    otherStatuses: DUPLICATE,
    body: newVehicle,
    handle: vehicleController.add,
  }),
  route("PATCH /vehicles/:id", {
    summary: "Change a vehicle's plate or description",
    signedIn: true,
    otherStatuses: DUPLICATE,
    params: byId,
    body: vehicleChanges,
    handle: vehicleController.edit,
  }),
  route("DELETE /vehicles/:id", {
    summary: "Delete a vehicle. Its sessions keep the plate",
    signedIn: true,
    params: byId,
    handle: vehicleController.remove,
  }),
  route("GET /vehicles/:id/photo", {
    summary: "Download a vehicle's photo",
    signedIn: true,
    params: byId,
    handle: vehicleController.photo,
  }),
  route("PUT /vehicles/:id/photo", {
    summary: "Set a vehicle's photo, which is resized and stripped of metadata",
    signedIn: true,
    params: byId,
    body: photoUpload,
    maxBodySize: "3mb",
    handle: vehicleController.setPhoto,
  }),
  route("DELETE /vehicles/:id/photo", {
    summary: "Remove a vehicle's photo",
    signedIn: true,
    params: byId,
    handle: vehicleController.removePhoto,
  }),
];
