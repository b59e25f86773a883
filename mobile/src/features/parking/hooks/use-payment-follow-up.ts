import type { ParkingSession } from "@orloj/common";
import { useQueryClient } from "@tanstack/react-query";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { isOverlayOpen } from "@/components/overlay";
import { toast } from "@/components/toast";
import { useAskForAlerts } from "@/features/alerts";
import { useZoneQueries } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useRuntime } from "@/hooks/use-runtime";
import { afterPaint } from "@/lib/after-paint";
import { refreshOwnData } from "@/lib/query-cache";
import { onSettlement, resumePayments, type Settlement } from "../api/payments";
import { cachedLiveSessions, noteSession } from "../api/sessions";
import { dismissSetbacks, forgetAttempt, setStanding, type Attempt } from "../lib/attempts";
import { rememberCarSpot } from "../lib/car-spots";
import type { Setback } from "../lib/payment-protocol";
import { isRunning, placeOf, zoneTitle } from "../lib/session-facts";
import { useUsualCards } from "../lib/usual-cards";
import { closeZoneSheet, useZoneDraft } from "../lib/zone-draft";
import { useEnding } from "./use-ending";
import { usePaymentWording } from "./use-payment-wording";

type Start = Extract<Attempt, { kind: "start" }>;

/** Acts on each payment's final answer, whichever page is in front by then. */
export function usePaymentFollowUp(): void {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const wording = usePaymentWording();
  const runtime = useRuntime();
  const client = useQueryClient();
  const navigation = useAppNavigation();
  const zoneQueries = useZoneQueries();
  const askForAlerts = useAskForAlerts();
  const { askAndEnd } = useEnding();

  async function offerToEndOthers(session: ParkingSession, { replacesSessionId }: Start) {
    const others = cachedLiveSessions(client).filter(
      (other) =>
        other.id !== session.id &&
        isRunning(other, runtime.clock.now().getTime()) &&
        (other.id === replacesSessionId || other.plateSnapshot === session.plateSnapshot),
    );
    for (const other of others) {
      await askAndEnd(other, {
        title: t(other.id === replacesSessionId ? "moved.replacedTitle" : "moved.title"),
        situation: t("moved.situation", {
          plate: other.plateSnapshot,
          place: placeOf(other),
          time: format.time(other.endAt),
        }),
        confirmLabel: t("moved.confirm"),
        cancelLabel: t("moved.keep"),
      });
    }
  }

  async function welcome(session: ParkingSession, start: Start) {
    const { vehicleId, cardId } = start.body;
    if (cardId) useUsualCards.setState({ [vehicleId]: cardId });
    if (start.carSpot) rememberCarSpot(session, start.carSpot);
    dismissSetbacks(({ plate }) => plate === start.plate);

    const isAwaited = useZoneDraft.getState().draft?.zoneCode === start.zoneCode;
    if (isAwaited) {
      closeZoneSheet();
      navigation.navigate("Session", { sessionId: session.id });
    }
    // After a long time offline, the answer may be about a session that is already over.
    if (session.state !== "active") return;
    if (!isAwaited) announce(t("payment.started"), session);
    await offerToEndOthers(session, start);
    afterPaint(askForAlerts);
  }

  function announce(title: string, session: ParkingSession) {
    const until = t("until", { time: format.time(session.endAt) });
    const message = [session.plateSnapshot, zoneTitle(session), until].join(" · ");
    toast({ tone: "success", title, message });
  }

  function explain(attempt: Attempt, setback: Setback) {
    setStanding(attempt.key, setback);
    // A refusal mostly means that what the phone knew was out of date.
    void client.invalidateQueries(zoneQueries.zone(attempt.zoneCode));
    void refreshOwnData(client);

    void notificationAsync(NotificationFeedbackType.Error);
    if (!isOverlayOpen())
      toast({ tone: "danger", ...wording.standing({ ...attempt, standing: setback }) });
  }

  const followUp = useEffectEvent(({ attempt, outcome }: Settlement) => {
    if (outcome.kind !== "paid") return explain(attempt, outcome);
    noteSession(client, outcome.session);
    forgetAttempt(attempt.key);
    void notificationAsync(NotificationFeedbackType.Success);
    if (attempt.kind === "start") void welcome(outcome.session, attempt);
    else announce(t("payment.extended"), outcome.session);
  });

  useEffect(() => {
    resumePayments(runtime);
    return onSettlement((settlement) => followUp(settlement));
  }, [runtime]);
}
