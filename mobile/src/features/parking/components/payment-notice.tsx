import { useTranslation } from "react-i18next";
import { Banner, type Action } from "@/components/banner";
import { Button } from "@/components/button";
import { useFailureToast } from "@/components/use-failure-toast";
import { useOnline } from "@/hooks/use-online";
import { useEndSession } from "../api/sessions";
import { usePaymentWording } from "../hooks/use-payment-wording";
import { forgetAttempt, isUndecided, type Attempt } from "../lib/attempts";
import { openBankPage } from "../lib/bank-page";

interface NoticeProps {
  attempt: Attempt;
  action?: Action;
  /** Closing a sheet dismisses its setback, so there the notice needs no button for that. */
  inSheet?: boolean;
}

export function PaymentNotice({ attempt, action, inSheet }: NoticeProps) {
  const wording = usePaymentWording().standing(attempt);
  const dismiss = inSheet ? undefined : () => forgetAttempt(attempt.key);
  return isUndecided(attempt) ? (
    <Banner tone="warning" icon="hourglass-outline" action={action} {...wording} />
  ) : (
    <Banner tone="danger" action={action} onDismiss={dismiss} {...wording} />
  );
}

export function OfflineNotice() {
  const { t } = useTranslation("parking");
  if (useOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" message={t("payment.offline")} />;
}

interface ApprovalProps {
  approvalUrl: string;
  /** Given for a start only: an extension can't be called off without ending its session. */
  pendingSessionId?: string;
}

export function ApprovalButtons({ approvalUrl, pendingSessionId }: ApprovalProps) {
  const { t } = useTranslation("parking");
  const cancelling = useEndSession();
  const onError = useFailureToast(t("payment.notCancelled"));
  return (
    <>
      <Button
        label={t("payment.openBank")}
        icon="shield-checkmark-outline"
        onPress={() => openBankPage(approvalUrl)}
      />
      {pendingSessionId !== undefined && (
        <Button
          label={t("payment.cancel")}
          variant="quiet"
          compact
          busy={cancelling.isPending || cancelling.isSuccess}
          onPress={() => cancelling.mutate(pendingSessionId, { onError })}
        />
      )}
    </>
  );
}
