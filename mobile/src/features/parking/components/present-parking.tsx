import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import type { Action } from "@/components/banner";
import { Section } from "@/components/section";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { dismissSetbacks, isUndecided, type Attempt } from "../lib/attempts";
import { soonestFirst } from "../lib/session-facts";
import { openZoneSheet } from "../lib/zone-draft";
import { PaymentNotice } from "./payment-notice";
import { RunningSessionCard } from "./running-session-card";

interface Props {
  attempts: Attempt[];
  running: ParkingSession[];
}

/** Payments that need attention, and then the sessions that are running. */
export function PresentParking({ attempts, running }: Props) {
  const { t } = useTranslation(["parking", "general"]);
  const navigation = useAppNavigation();

  function actionFor(attempt: Attempt): Action {
    if (attempt.kind === "start") {
      const label = isUndecided(attempt) ? t("payment.show") : t("general:retry");
      return { label, onPress: () => openZoneSheet(attempt.body) };
    }
    const { sessionId, key } = attempt;
    return isUndecided(attempt)
      ? { label: t("payment.show"), onPress: () => navigation.navigate("Session", { sessionId }) }
      : { label: t("general:close"), onPress: () => dismissSetbacks((each) => each.key === key) };
  }

  return (
    <>
      {attempts.map((attempt) => (
        <PaymentNotice key={attempt.key} attempt={attempt} action={actionFor(attempt)} />
      ))}
      {running.length > 0 && (
        <Section title={t("running")}>
          {soonestFirst(running).map((session) => (
            <RunningSessionCard key={session.id} session={session} />
          ))}
        </Section>
      )}
    </>
  );
}
