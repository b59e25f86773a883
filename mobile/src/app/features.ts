import { accountFeature } from "@/features/account";
import { alertsFeature } from "@/features/alerts";
import { authFeature } from "@/features/auth";
import { cardsFeature } from "@/features/cards";
import { invoicesFeature } from "@/features/invoices";
import { journeysFeature } from "@/features/journeys";
import { mapFeature } from "@/features/map";
import { parkingFeature } from "@/features/parking";
import { searchFeature } from "@/features/search";
import { transportFeature } from "@/features/transport";
import { vehiclesFeature } from "@/features/vehicles";
import type { Feature } from "@/lib/navigation";

export const features: Feature[] = [
  accountFeature,
  alertsFeature,
  authFeature,
  cardsFeature,
  invoicesFeature,
  journeysFeature,
  mapFeature,
  parkingFeature,
  searchFeature,
  transportFeature,
  vehiclesFeature,
];
