import { useTranslation } from "react-i18next";
import { Button } from "@/components/button";
import { useOnline } from "@/hooks/use-online";
import { isUndecided, type Attempt } from "../lib/attempts";
import { ApprovalButtons, OfflineNotice, PaymentNotice } from "./payment-notice";

/** Paying, or the step that has to come first. With nothing to do yet, it is disabled. */
export interface NextStep {
  label: string;
  onPress?: () => void;
}

interface Props {
  attempt: Attempt | undefined;
  next: NextStep;
}

/** The foot of a sheet that takes money: what happened so far, and the one thing to do next. */
export function PayFooter({ attempt, next }: Props) {
  const { t } = useTranslation("parking");
  const isOnline = useOnline();
  const isBusy = isUndecided(attempt);
  return (
    <>
      {attempt && attempt.standing.kind !== "sending" && (
        <PaymentNotice attempt={attempt} inSheet />
      )}
      <OfflineNotice />
      {attempt?.standing.kind === "awaitingApproval" ? (
        <ApprovalButtons
          approvalUrl={attempt.standing.approvalUrl}
          pendingSessionId={attempt.kind === "start" ? attempt.sessionId : undefined}
        />
      ) : (
        <Button
          label={
            isBusy
              ? t(attempt?.kind === "start" ? "payment.starting" : "payment.sending")
              : next.label
          }
          busy={isBusy}
          disabled={!isOnline || !next.onPress}
          onPress={next.onPress}
        />
      )}
    </>
  );
}
