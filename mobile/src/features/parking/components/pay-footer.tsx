import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { useHasWaited } from "@/hooks/use-has-waited";
import { useOnline } from "@/hooks/use-online";
import { isUndecided, type Attempt } from "../lib/attempts";
import { ApprovalButtons, OfflineNotice, PaymentNotice } from "./payment-notice";

const DOUBLE_TAP_MS = 450;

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
        <PastDoubleTap key={isBusy ? undefined : attempt?.key}>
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
        </PastDoubleTap>
      )}
    </>
  );
}

/** Takes no touch at first, so the second half of a double tap can't pay a price that nobody read. */
function PastDoubleTap({ children }: { children: ReactNode }) {
  const isFresh = !useHasWaited(DOUBLE_TAP_MS);
  return (
    <View collapsable={false} style={isFresh && styles.untouchable}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ untouchable: { pointerEvents: "none" } });
