import type { ErrorCode } from "@orloj/common";
import { accountErrors } from "./account";
import { cardErrors } from "./card";
import { documentErrors } from "./document";
import { generalErrors } from "./general";
import { journeyErrors } from "./journey";
import { placeErrors } from "./place";
import { sessionErrors } from "./session";
import { transitErrors } from "./transit";
import { vehicleErrors } from "./vehicle";
import { zoneErrors } from "./zone";

export const errors: Record<ErrorCode, string> = {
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
