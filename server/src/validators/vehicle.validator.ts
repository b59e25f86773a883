import {
  isValidPlate,
  MAX_VEHICLE_DESCRIPTION_LENGTH,
  normalisePlate,
  type VehicleDetails,
} from "@orloj/common";
import Joi from "joi";
import { InvalidInput } from "../error/app.error";
import { parsed, typedText } from "./general.validator";

const plate = parsed("2 to 10 of A–Z and 0–9, in any case and with any spaces", (typed) => {
  const normalised = normalisePlate(typed);
  return isValidPlate(normalised) ? normalised : undefined;
}).error(() => new InvalidInput("PLATE_INVALID", { field: "plate" }));

const description = typedText(MAX_VEHICLE_DESCRIPTION_LENGTH).allow("", null);

export const newVehicle = Joi.object<VehicleDetails>({ plate: plate.required(), description });

export const vehicleChanges = Joi.object<Partial<VehicleDetails>>({ plate, description });

export const photoUpload = Joi.object<{ base64: string }, true>({
  base64: Joi.string().required().description("A JPEG, PNG or WebP picture of up to 2 MB"),
});
