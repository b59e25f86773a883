import { STAY_STEP_MIN, wholeStepsMin, type ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Row, RowGroup } from "@/components/row";
import { useFailureToast } from "@/components/use-failure-toast";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useRuntime } from "@/hooks/use-runtime";
import { useShareProof } from "../api/sessions";
import { useCarSpots } from "../lib/car-spots";
import { minutesLeft } from "../lib/session-facts";
import { openZoneSheetLike } from "../lib/zone-draft";
import { WayBackRow } from "./way-back-row";

interface Props {
  session: ParkingSession;
}

export function CarLinks({ session }: Props) {
  const { t } = useTranslation("parking");
  const { clock } = useRuntime();
  const isActive = session.state === "active";
  const isSpotKnown = useCarSpots(({ bySession }) => session.id in bySession);
  if (!isActive && !(session.state === "expired" && isSpotKnown)) return null;

  function correct() {
    const left = minutesLeft(session, clock.now().getTime());
    openZoneSheetLike(session, wholeStepsMin(left + STAY_STEP_MIN - 1));
  }

  return (
    <RowGroup>
      <WayBackRow session={session} />
      {isActive && (
        <Row icon="swap-horizontal" tone="muted" title={t("wrong.action")} onPress={correct} />
      )}
    </RowGroup>
  );
}

export function SessionRecords({ session }: Props) {
  const { t } = useTranslation("parking");
  const navigation = useAppNavigation();
  const { id: sessionId, note, state, amountMinor } = session;
  const proof = useShareProof(sessionId);
  const onError = useFailureToast(t("proof.failed"));

  return (
    <RowGroup title={t("session.records")}>
      <Row
        icon="create-outline"
        tone="muted"
        title={note ? t("note.title") : t("note.add")}
        subtitle={note}
        onPress={() => navigation.navigate("SessionNote", { sessionId, note })}
      />
      {state !== "pending" && state !== "failed" && (
        <Row
          icon="ribbon-outline"
          tone="muted"
          title={t("proof.title")}
          subtitle={t("proof.hint")}
          disabled={proof.isPending}
          onPress={() => proof.mutate(undefined, { onError })}
        />
      )}
      {amountMinor > 0 && (
        <Row
          icon="receipt-outline"
          tone="muted"
          title={t("session.invoices")}
          onPress={() => navigation.navigate("Invoices", { sessionId })}
        />
      )}
    </RowGroup>
  );
}
