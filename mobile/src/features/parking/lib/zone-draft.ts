import { create } from "zustand";

/** What the driver has chosen on the Zone sheet. Whatever is left out takes its default. */
export interface ZoneDraft {
  zoneCode: string;
  minutes?: number;
  vehicleId?: string;
  cardId?: string;
}

export const useZoneDraft = create<{ draft?: ZoneDraft }>(() => ({}));

/** Opens the Zone sheet on the page in front, which must mount `<ZoneSheet />`. */
export const openZoneSheet = (draft: ZoneDraft): void => useZoneDraft.setState({ draft });

export const closeZoneSheet = (): void => useZoneDraft.setState({ draft: undefined });

/** The zone whose sheet is open, for the map to mark. */
export const useOpenZoneCode = (): string | undefined =>
  useZoneDraft(({ draft }) => draft?.zoneCode);
