import {
  freeUntil,
  isCarPark,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  paidHoursEnd,
  type CarParkTariff,
  type StreetTariff,
  type Tariff,
  type TariffClause,
  type When,
  type ZoneSummary,
  type ZoneType,
} from "@orloj/common";
import type { TFunction } from "i18next";
import type { Format } from "@/lib/format";

export type ZoneWording = ReturnType<typeof createZoneWording>;

const twoDigits = (value: number) => String(value).padStart(2, "0");
const timeOfDay = (minute: number) =>
  `${twoDigits(Math.floor(minute / MINUTES_PER_HOUR))}:${twoDigits(minute % MINUTES_PER_HOUR)}`;

export function createZoneWording(t: TFunction<"zones">, format: Format) {
  const hours = ({ fromMin, untilMin }: Pick<TariffClause, "fromMin" | "untilMin">) =>
    `${timeOfDay(fromMin)}–${timeOfDay(untilMin)}`;

  const hourlyRate = (minor: number) =>
    minor === 0 ? t("rate.free") : t("rate.perHour", { price: format.money(minor) });

  function streetRate({ clauses }: StreetTariff): string {
    const rates = clauses.map((clause) => clause.ratePerHourMinor);
    const [lowest, highest] = [Math.min(...rates), Math.max(...rates)];
    if (lowest === highest) return hourlyRate(highest);
    return `${format.money(lowest).replace(/\sKč$/, "")}–${hourlyRate(highest)}`;
  }

  function carParkRate({ priceMinor, blockMin = MINUTES_PER_HOUR }: CarParkTariff): string {
    if (priceMinor === 0 || blockMin === MINUTES_PER_HOUR) return hourlyRate(priceMinor);
    const price = format.money(priceMinor);
    return blockMin === MINUTES_PER_DAY
      ? t("rate.perDay", { price })
      : t("rate.perBlock", { price, length: format.duration(blockMin) });
  }

  const streetTerms = ({ clauses, holidayCapMinor }: StreetTariff) => [
    ...[...new Set(clauses.flatMap(({ capMinor }) => capMinor ?? []))].map((cap) => {
      const capped = clauses.filter(({ capMinor }) => capMinor === cap).map(hours);
      const price = format.money(cap);
      return capped.length > 1 && capped.length === clauses.length
        ? t("terms.capOnEach", { price })
        : t("terms.cap", { price, hours: [...new Set(capped)].join(", ") });
    }),
    holidayCapMinor !== undefined &&
      t("terms.holidayCap", { price: format.money(holidayCapMinor) }),
  ];

  const freeAtFirst = (minutes: number) =>
    t("terms.freeAtFirst", { length: format.duration(minutes) });

  function blockTerm(blockMin: number): string {
    if (blockMin === MINUTES_PER_DAY) return t("terms.startedDay");
    if (blockMin === MINUTES_PER_HOUR) return t("terms.startedHour");
    return t("terms.startedBlock", { length: format.duration(blockMin) });
  }

  const carParkTerms = ({ priceMinor, blockMin, freeMin, dayCapMinor }: CarParkTariff) =>
    priceMinor === 0
      ? []
      : [
          freeMin > 0 && freeAtFirst(freeMin),
          blockMin !== undefined && blockTerm(blockMin),
          dayCapMinor !== undefined && t("terms.dayCap", { price: format.money(dayCapMinor) }),
        ];

  return {
    hours,
    hourlyRate,
    freeAtFirst,
    typeName: (type: ZoneType) => t(`types.${type}`),

    /** What the sign says: a street zone's code, or a car park's name. */
    title: ({ type, code, name }: Pick<ZoneSummary, "type" | "code" | "name">) =>
      isCarPark(type) ? name : code,

    /** "40 Kč / h", "50 Kč / day", "Free" or "Price unknown". */
    rate(tariff: Tariff | null): string {
      if (!tariff) return t("rate.unknown");
      return tariff.kind === "street" ? streetRate(tariff) : carParkRate(tariff);
    },

    /** Whatever else shapes the price: caps, free minutes and charging by the block. */
    terms(tariff: Tariff | null): string[] {
      if (!tariff) return [];
      const terms = tariff.kind === "street" ? streetTerms(tariff) : carParkTerms(tariff);
      return terms.filter((term) => term !== false);
    },

    /** "Free until 08:00", "Charged until 20:00", or that the hours never end. */
    status(tariff: Tariff | null, now: When): string {
      if (!tariff) return t("status.followSign");
      if (tariff.kind === "carPark") return t("status.alwaysOpen");
      const freeEnd = freeUntil(tariff, now);
      if (freeEnd) return t("status.freeUntil", { time: format.time(freeEnd) });
      const paidEnd = paidHoursEnd(tariff, now);
      return paidEnd
        ? t("status.chargedUntil", { time: format.time(paidEnd) })
        : t("status.alwaysCharged");
    },
  };
}
