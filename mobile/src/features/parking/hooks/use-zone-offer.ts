import {
  addMinutes,
  buyableMin,
  isFreeNow,
  price,
  SECOND_MS,
  STAY_STEP_MIN,
  wholeStepsMin,
  type Zone,
} from "@orloj/common";
import { useCards } from "@/features/cards";
import { useVehicles } from "@/features/vehicles";
import { useNow } from "@/hooks/use-now";
import { correctedPrice, isUndecided, startIn, useAttempt } from "../lib/attempts";
import { suggestedStayMin } from "../lib/stay";
import { useUsualCards } from "../lib/usual-cards";
import { changeZoneDraft, type ZoneDraft } from "../lib/zone-draft";
import { useChooser } from "./use-chooser";
import { useRunningSessions } from "./use-running-sessions";

const REPRICE_EVERY_MS = 5 * SECOND_MS;

export type ZoneOffer = NonNullable<ReturnType<typeof useZoneOffer>["offer"]>;

/** The draft with its defaults and its price. There is no offer where nothing can be bought. */
export function useZoneOffer(chosen: ZoneDraft, zone: Zone | undefined) {
  const now = useNow(REPRICE_EVERY_MS);
  const running = useRunningSessions();
  const attempt = useAttempt(startIn(chosen.zoneCode));
  const isLocked = isUndecided(attempt);

  // A sheet reopened during a payment shows what is being paid for.
  const sent = isLocked && attempt?.kind === "start" ? attempt.body : undefined;
  const draft: ZoneDraft = sent
    ? {
        ...chosen,
        minutes: sent.minutes,
        vehicle: { id: sent.vehicleId },
        card: { id: sent.cardId },
      }
    : chosen;

  const vehicles = useVehicles();
  const vehicle = useChooser({
    items: vehicles.data,
    choice: draft.vehicle,
    form: "VehicleForm",
    onChange: (choice) => changeZoneDraft({ vehicle: choice }),
  });
  const cards = useCards();
  const card = useChooser({
    items: cards.data,
    choice: draft.card,
    usualId: useUsualCards((usual) => vehicle.chosen && usual[vehicle.chosen.id]),
    form: "CardForm",
    onChange: (choice) => changeZoneDraft({ card: choice }),
  });

  if (!zone?.tariff || (isFreeNow(zone.tariff, now) && !isLocked)) return { now };
  const { tariff, maxStayMin } = zone;
  const mostMin = buyableMin(maxStayMin);
  const wantedMin = wholeStepsMin(draft.minutes ?? suggestedStayMin(tariff, maxStayMin, now));
  const minutes = Math.max(STAY_STEP_MIN, Math.min(wantedMin, mostMin));
  const endAt = addMinutes(now, minutes);

  const offer = {
    zone,
    tariff,
    minutes,
    mostMin,
    endAt,
    amountMinor:
      sent?.expectedAmountMinor ?? correctedPrice(attempt, minutes) ?? price(tariff, now, endAt),
    vehicle,
    card,
    attempt,
    isLocked,
    /** The list of vehicles or of cards, for as long as one is missing. */
    unloaded: [vehicles, cards].find(({ data }) => !data),
    replaced: running?.find(({ id }) => id === draft.fromSessionId),
    duplicate: running?.find(
      ({ zoneCode, plateSnapshot }) =>
        !isLocked && zoneCode === zone.code && plateSnapshot === vehicle.chosen?.plate,
    ),
  };
  return { now, offer };
}
