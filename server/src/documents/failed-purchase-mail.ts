import { formatMoney, inPrague, type FailureCause, type Locale } from "@orloj/common";
import type { Purchase, SessionRecord } from "../parking/session-record";
import type { Notice } from "./mail-layout";

const en = {
  subject: { charge: "Your parking didn't start", extension: "Your parking wasn't extended" },
  cause: {
    declined: "The card was declined.",
    registryRefused: "The city's parking registry refused it.",
    timedOut: "We couldn't confirm it in time.",
  },
  consequence: {
    charge: "This payment doesn't cover your car. Pay again in Orloj or at a parking meter.",
    extension: "Your car is covered only until the time below. Extend again, or move it by then.",
  },
  refunded: (amount: string) => `We are returning all ${amount} to your card.`,
  unknown: "If your card was charged after all, the whole amount will be returned.",
  plate: "Plate",
  zone: "Zone",
  reason: "Reason",
  moment: { charge: "Requested", extension: "Covered until" },
  timeFormat: "D MMM YYYY, HH:mm",
};

const cs: typeof en = {
  subject: { charge: "Parkování nezačalo", extension: "Parkování se nepodařilo prodloužit" },
  cause: {
    declined: "Karta byla zamítnuta.",
    registryRefused: "Městský registr parkování požadavek odmítl.",
    timedOut: "Požadavek se nepodařilo včas potvrdit.",
  },
  consequence: {
    charge: "Tato platba vaše stání nepokrývá. Zaplaťte znovu v Orloji nebo v parkovacím automatu.",
    extension:
      "Stání máte zaplacené jen do času uvedeného níže. Prodlužte ho znovu, nebo do té doby odjeďte.",
  },
  refunded: (amount) => `Celou částku ${amount} vám vracíme na kartu.`,
  unknown: "Pokud se peníze z karty přece jen strhly, vrátíme vám celou částku.",
  plate: "SPZ",
  zone: "Zóna",
  reason: "Důvod",
  moment: { charge: "Čas požadavku", extension: "Zaplaceno do" },
  timeFormat: "D. M. YYYY HH:mm",
};

const WORDING: Record<Locale, typeof en> = { en, cs };

/** Tells a driver who may have walked away that a purchase gave no time. */
export function failedPurchaseNotice(
  session: SessionRecord,
  purchase: Purchase,
  cause: Exclude<FailureCause, "cancelled">,
): Notice {
  const { type, status, amountMinor, coversFrom, failureReason } = purchase;
  const { locale } = session.owner;
  const words = WORDING[locale];

  const paragraphs = [`${words.cause[cause]} ${words.consequence[type]}`];
  if (amountMinor > 0 && status === "pending") paragraphs.push(words.unknown);
  if (amountMinor > 0 && status === "succeeded") {
    paragraphs.push(words.refunded(formatMoney(amountMinor, locale)));
  }

  const facts: Notice["facts"] = [
    [words.plate, session.plateSnapshot],
    [words.zone, session.zoneCode],
    [words.moment[type], inPrague(coversFrom).format(words.timeFormat)],
  ];
  if (failureReason) facts.push([words.reason, failureReason]);
  return { locale, subject: words.subject[type], paragraphs, facts };
}
