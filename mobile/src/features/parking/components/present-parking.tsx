import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Section } from "@/components/section";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { isUndecided, type Attempt } from "../lib/attempts";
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

  function reopen(attempt: Attempt) {
    if (attempt.kind === "start") openZoneSheet(attempt.body);
    else navigation.navigate("Session", { sessionId: attempt.sessionId, extend: true });
  }

  return (
    <>
      {attempts.map((attempt) => (
        <PaymentNotice
          key={attempt.key}
          attempt={attempt}
          action={{
            label: isUndecided(attempt) ? t("payment.show") : t("general:retry"),
            onPress: () => reopen(attempt),
          }}
        />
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
