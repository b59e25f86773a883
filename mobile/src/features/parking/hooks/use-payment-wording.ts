import type { Failure } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { useErrorText } from "@/hooks/use-error-text";
import { useFormat } from "@/hooks/use-format";
import { Refusal } from "@/lib/api/errors";
import { correctedPrice, type Attempt } from "../lib/attempts";

export function usePaymentWording() {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const errorText = useErrorText();

  /** The provider's own words come unchanged. */
  const failure = ({ cause, reason }: Failure, consequence: string) => ({
    title: t(`failure.${cause}`),
    message: reason ? `${reason}\n${consequence}` : consequence,
  });

  /** Where an attempt stands, and what that means for the car. */
  function standing(attempt: Attempt): { title: string; message: string } {
    const { standing, kind, plate, body } = attempt;
    const notYet = t(`payment.notYet.${kind}`, { plate });
    const notAtAll = t(`payment.notAtAll.${kind}`, { plate });
    const uncharged = `${t("payment.nothingCharged")} ${notAtAll}`;
    switch (standing.kind) {
      case "sending":
        return { title: t("payment.sending"), message: notYet };
      case "checking":
        return { title: t("payment.checking"), message: `${notYet} ${t("payment.chargedOnce")}` };
      case "awaitingApproval":
        return { title: t("payment.awaitingApproval"), message: notYet };
      case "neverArrived":
        return { title: t("payment.neverArrived"), message: uncharged };
      case "failed": {
        // A charge that was given up on can still turn out to have gone through.
        const money = standing.wasCharged ? "refundedInFull" : "refundedIfCharged";
        const isDecline = standing.failure.cause === "declined";
        return failure(
          standing.failure,
          isDecline ? uncharged : `${t(`payment.${money}`)} ${notAtAll}`,
        );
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
        const isCovered = standing.body.code === "END_CHANGED";
        return { title, message: isCovered ? t("payment.nothingCharged") : uncharged };
      }
    }
  }

  return { failure, standing };
}
