import type { ErrorCode, Failure } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { useErrorText } from "@/hooks/use-error-text";
import { useFormat } from "@/hooks/use-format";
import { Refusal } from "@/lib/api/errors";
import { correctedPrice, isUndecided, type Attempt } from "../lib/attempts";

/** These refuse a payment because it isn't needed, so they are no reason to fear for the car. */
const HARMLESS: (ErrorCode | undefined)[] = ["ALREADY_PARKED", "FREE_NOW", "END_CHANGED"];

export function usePaymentWording() {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const errorText = useErrorText();

  /** The provider's own words come unchanged. */
  const failure = ({ cause, reason }: Failure, consequence: string) => ({
    title: t(`failure.${cause}`),
    message: reason ? `${reason}\n${consequence}` : consequence,
  });

  /** What the attempt means for the car. */
  function cover(attempt: Attempt): string {
    const { standing, kind, plate } = attempt;
    if (standing.kind === "refused" && HARMLESS.includes(standing.body.code)) return "";
    return t(`payment.${isUndecided(attempt) ? "notYet" : "notAtAll"}.${kind}`, { plate });
  }

  function standing(attempt: Attempt): { title: string; message: string } {
    const { standing, body } = attempt;
    const car = cover(attempt);
    const uncharged = `${t("payment.nothingCharged")} ${car}`.trim();
    switch (standing.kind) {
      case "sending":
        return { title: t("payment.sending"), message: car };
      case "checking":
        return { title: t("payment.checking"), message: `${car} ${t("payment.chargedOnce")}` };
      case "awaitingApproval":
        return { title: t("payment.awaitingApproval"), message: car };
      case "neverArrived":
        return { title: t("payment.neverArrived"), message: uncharged };
      case "failed": {
        if (standing.failure.cause === "declined") return failure(standing.failure, uncharged);
        // A charge that was given up on can still turn out to have gone through.
        const money = t(`payment.${standing.wasCharged ? "refundedInFull" : "refundedIfCharged"}`);
        return failure(standing.failure, `${money} ${car}`);
      }
      case "refused": {
        const amountMinor = correctedPrice(attempt, body.minutes);
        const title =
          amountMinor === undefined
            ? errorText(new Refusal(standing.status, standing.body))
            : t("payment.priceChanged", {
                from: format.money(body.expectedAmountMinor ?? 0),
                to: format.money(amountMinor),
              });
        return { title, message: uncharged };
      }
    }
  }

  return { failure, cover, standing };
}
