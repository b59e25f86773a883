import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Row } from "@/components/row";
import { corner } from "@/constants/metrics";
import { floating } from "@/constants/palette";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { themed } from "@/hooks/use-theme";
import { usePaymentWording } from "../hooks/use-payment-wording";
import { useRunningSessions } from "../hooks/use-running-sessions";
import { isUndecided, useAttempt } from "../lib/attempts";
import { soonestFirst, zoneTitle } from "../lib/session-facts";
import { useOpenZoneCode } from "../lib/zone-draft";
import { SmallCountdown } from "./countdown";

/** The session that ends first. A payment that hasn't gone through matters more, and takes its place. */
export function RunningSessionPill() {
  const { t } = useTranslation("parking");
  const styles = useStyles();
  const format = useFormat();
  const wording = usePaymentWording();
  const navigation = useAppNavigation();
  const openZoneCode = useOpenZoneCode();
  const attempt = useAttempt(({ zoneCode }) => zoneCode !== openZoneCode);
  const [session, ...others] = soonestFirst(useRunningSessions() ?? []);
  const showAll = () => navigation.navigate("Tabs", { screen: "Parking" });

  if (attempt) {
    const isWaiting = isUndecided(attempt);
    return (
      <Row
        icon={isWaiting ? "hourglass-outline" : "alert-circle-outline"}
        tone={isWaiting ? "warning" : "danger"}
        title={wording.standing(attempt).title}
        subtitle={t(`payment.${isWaiting ? "notYet" : "notAtAll"}.${attempt.kind}`, {
          plate: attempt.plate,
        })}
        onPress={showAll}
        style={styles.pill}
      />
    );
  }
  if (!session) return null;

  const until = t("until", { time: format.time(session.endAt) });
  return (
    <Row
      leading={<SmallCountdown session={session} />}
      title={session.plateSnapshot}
      subtitle={
        others.length > 0
          ? `${until} · ${t("moreRunning", { count: others.length })}`
          : `${zoneTitle(session)} · ${until}`
      }
      onPress={
        others.length > 0
          ? showAll
          : () => navigation.navigate("Session", { sessionId: session.id })
      }
      style={styles.pill}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({ pill: { ...floating(palette), borderRadius: corner.xl } }),
);
