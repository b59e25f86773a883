import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Inline } from "@/components/stack";
import { useOnline } from "@/hooks/use-online";
import { useEnding } from "../hooks/use-ending";
import { canExtend, openPurchase } from "../lib/session-facts";
import { openZoneSheetLike } from "../lib/zone-draft";
import { ApprovalButtons, OfflineNotice } from "./payment-notice";

interface Props {
  session: ParkingSession;
  onExtend: () => void;
}

export function SessionActions({ session, onExtend }: Props) {
  const { t } = useTranslation("parking");
  const isOnline = useOnline();
  const { askAndEnd, isEnding } = useEnding();
  const approvalUrl = openPurchase(session)?.approvalUrl;

  if (session.state === "pending") {
    return approvalUrl ? (
      <ApprovalButtons approvalUrl={approvalUrl} pendingSessionId={session.id} />
    ) : (
      <Button label={t("payment.starting")} busy />
    );
  }
  if (session.state !== "active") {
    return <Button label={t("parkAgain")} onPress={() => openZoneSheetLike(session)} />;
  }

  const end = () =>
    askAndEnd(session, {
      title: t("end.title"),
      situation: t("end.situation", { plate: session.plateSnapshot }),
      confirmLabel: t("end.confirm"),
      cancelLabel: t("end.keep"),
    });

  return (
    <>
      <OfflineNotice />
      {approvalUrl !== undefined && <ApprovalButtons approvalUrl={approvalUrl} />}
      <Inline>
        <Button
          label={t("end.action")}
          variant="secondary"
          busy={isEnding}
          disabled={!isOnline}
          onPress={() => void end()}
          style={styles.half}
        />
        <Button
          label={t("extend.action")}
          disabled={!isOnline || isEnding || !canExtend(session) || approvalUrl !== undefined}
          onPress={onExtend}
          style={styles.half}
        />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ half: { flex: 1, alignSelf: "stretch" } });
