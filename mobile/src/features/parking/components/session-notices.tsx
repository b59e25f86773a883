import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Banner } from "@/components/banner";
import { useFormat } from "@/hooks/use-format";
import { usePaymentWording } from "../hooks/use-payment-wording";
import { extensionOf, useAttempt } from "../lib/attempts";
import { canExtend, openPurchase } from "../lib/session-facts";
import { PaymentNotice } from "./payment-notice";

/** Whatever about this session the driver shouldn't miss. */
export function SessionNotices({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const wording = usePaymentWording();
  const extension = useAttempt(extensionOf(session.id));
  const { state, failure, owedRefundMinor, plateSnapshot: plate } = session;
  const purchase = openPurchase(session);

  return (
    <>
      {extension && <PaymentNotice attempt={extension} />}
      {purchase && !extension && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={t(purchase.approvalUrl ? "payment.awaitingApproval" : "payment.checking")}
          message={t(`payment.notYet.${state === "pending" ? "start" : "extension"}`, { plate })}
        />
      )}
      {failure && (
        <Banner tone="danger" {...wording.failure(failure, t("session.neverCovered", { plate }))} />
      )}
      {owedRefundMinor > 0 && (
        <Banner
          tone="warning"
          message={t("refund.owed", { amount: format.money(owedRefundMinor) })}
        />
      )}
      {state === "active" && !canExtend(session) && (
        <Banner
          icon="time-outline"
          title={t("session.moveBy", { time: format.time(session.endAt) })}
          message={t("session.atMaxStay", { duration: format.duration(session.maxStayMin) })}
        />
      )}
    </>
  );
}
