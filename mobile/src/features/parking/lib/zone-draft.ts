import type { ParkingSession } from "@orloj/common";
import { create } from "zustand";
import { dismissSetbacks, startIn } from "./attempts";
import type { Choice } from "./choice";
import { boughtMin } from "./session-facts";

/** What the driver has chosen on the Zone sheet. Whatever is left out takes its default. */
export interface ZoneDraft {
  zoneCode: string;
  minutes?: number;
  vehicle?: Choice;
  card?: Choice;
  /** The session that it was filled in from. If that one still runs, this one is to replace it. */
  fromSessionId?: string;
}

export const useZoneDraft = create<{ draft?: ZoneDraft }>(() => ({}));

/** Opens the Zone sheet on the page in front, which must mount `<ZoneSheet />`. */
export function openZoneSheet({
  zoneCode,
  minutes,
  vehicleId,
  cardId,
}: Pick<ZoneDraft, "zoneCode" | "minutes"> & { vehicleId?: string; cardId?: string }): void {
  useZoneDraft.setState({
    draft: { zoneCode, minutes, vehicle: { id: vehicleId }, card: { id: cardId } },
  });
}

export function openZoneSheetLike(session: ParkingSession, minutes = boughtMin(session)): void {
  useZoneDraft.setState({
    draft: {
      zoneCode: session.zoneCode,
      minutes,
      vehicle: { id: session.vehicleId },
      card: { id: session.cardId },
      fromSessionId: session.id,
    },
  });
}

/** A setback is about the choices that were sent, so it goes when they change. */
function replaceDraft(next: (draft: ZoneDraft) => ZoneDraft | undefined): void {
  const { draft } = useZoneDraft.getState();
  if (!draft) return;
  dismissSetbacks(startIn(draft.zoneCode));
  useZoneDraft.setState({ draft: next(draft) });
}

export const changeZoneDraft = (change: Partial<ZoneDraft>): void =>
  replaceDraft((draft) => ({ ...draft, ...change }));

export const closeZoneSheet = (): void => replaceDraft(() => undefined);

/** The zone whose sheet is open, for the map to mark. */
export const useOpenZoneCode = (): string | undefined =>
  useZoneDraft(({ draft }) => draft?.zoneCode);
