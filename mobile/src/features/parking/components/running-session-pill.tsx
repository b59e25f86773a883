import type { ParkingSession } from "@orloj/common";
import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row, type RowProps } from "@/components/row";
import { FixedText } from "@/components/text";
import { corner } from "@/constants/metrics";
import { floating } from "@/constants/palette";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useUserId } from "@/hooks/use-signed-in";
import { themed } from "@/hooks/use-theme";
import { usePaymentWording } from "../hooks/use-payment-wording";
import { useRunningSessions } from "../hooks/use-running-sessions";
import { useWayBack } from "../hooks/use-ways-back";
import { isUndecided, useAttempt, type Attempt } from "../lib/attempts";
import { soonestFirst, zoneTitle } from "../lib/session-facts";
import { useOpenZoneCode } from "../lib/zone-draft";
import { SmallCountdown } from "./countdown";

export function RunningSessionPill() {
  // The pill lags behind, but never into the next user's sign-in.
  return <LaggingPill key={useUserId()} />;
}

/** A payment's own page shows its answer first. */
function LaggingPill() {
  const openZoneCode = useOpenZoneCode();
  const attempt = useDeferredValue(useAttempt(({ zoneCode }) => zoneCode !== openZoneCode));
  return <MostUrgentPill attempt={attempt} running={useDeferredValue(useRunningSessions())} />;
}

interface Parking {
  attempt?: Attempt;
  running?: ParkingSession[];
}

/** The session that ends first. A payment that hasn't gone through matters more, and takes its place. */
const MostUrgentPill = memo(function MostUrgentPill({ attempt, running = [] }: Parking) {
  const [session, ...others] = soonestFirst(running);
  if (attempt) return <PaymentPill attempt={attempt} />;
  return session ? <SessionPill session={session} otherCount={others.length} /> : null;
});

function PaymentPill({ attempt }: { attempt: Attempt }) {
  const wording = usePaymentWording();
  const navigation = useAppNavigation();
  const isWaiting = isUndecided(attempt);
  return (
    <Pill
      icon={isWaiting ? "hourglass-outline" : "alert-circle-outline"}
      tone={isWaiting ? "warning" : "danger"}
      title={wording.standing(attempt).title}
      subtitle={wording.cover(attempt)}
      onPress={() => navigation.navigate("Tabs", { screen: "Parking" })}
    />
  );
}

function SessionPill({ session, otherCount }: { session: ParkingSession; otherCount: number }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const navigation = useAppNavigation();
  const way = useWayBack(session);
  const facts = [
    way?.isDue ? way.advice : zoneTitle(session),
    t("until", { time: format.time(session.endAt) }),
  ];
  const more = otherCount > 0 ? ` ${t("moreRunning", { count: otherCount })}` : "";
  return (
    <Pill
      leading={<SmallCountdown session={session} />}
      title={session.plateSnapshot + more}
      subtitle={facts.join(" · ")}
      onPress={() =>
        otherCount > 0
          ? navigation.navigate("Tabs", { screen: "Parking" })
          : navigation.navigate("Session", { sessionId: session.id })
      }
    />
  );
}

function Pill(props: RowProps) {
  return (
    <FixedText>
      <Row {...props} style={useStyles().pill} />
    </FixedText>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({ pill: { ...floating(palette), borderRadius: corner.xl } }),
);
