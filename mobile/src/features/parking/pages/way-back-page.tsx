import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Banner } from "@/components/banner";
import { Page, usePageContentStyle } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { Row, RowGroup } from "@/components/row";
import { Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { JourneyCard } from "@/features/journeys";
import { useFormat } from "@/hooks/use-format";
import { useLocationAccess } from "@/hooks/use-position";
import { useRuntime } from "@/hooks/use-runtime";
import type { PageProps } from "@/lib/navigation";
import { askForLocation } from "@/lib/position";
import { useSession } from "../api/sessions";
import { CarMap } from "../components/car-map";
import { useRideBack, useWayBack } from "../hooks/use-ways-back";
import { useCarSpots } from "../lib/car-spots";
import { placeOf } from "../lib/session-facts";

export function WayBackPage({ route: { params } }: PageProps<"WayBack">) {
  const { t } = useTranslation("parking");
  const contentStyle = usePageContentStyle();
  const query = useSession(params.sessionId);
  const { bySession, driverLastSeen } = useCarSpots();
  const spot = bySession[params.sessionId];

  return (
    <Page title={t("wayBack.title")} unscrolled={query.data !== undefined}>
      <QueryView query={query}>
        {(session) => (
          <>
            <Stack grow style={styles.map}>
              <CarMap car={spot ?? session.position} lastSeen={driverLastSeen} />
            </Stack>
            <ScrollView style={styles.directions} contentContainerStyle={contentStyle}>
              <Stack>
                <Text variant="caption" colour="muted">
                  {t(spot ? "wayBack.exactSpot" : "wayBack.zoneOnly", { place: placeOf(session) })}
                </Text>
                <Directions session={session} />
              </Stack>
            </ScrollView>
          </>
        )}
      </QueryView>
    </Page>
  );
}

function Directions({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const way = useWayBack(session);
  const { ride, isLate } = useRideBack(session, way);
  if (!way) return <WhereAreYou />;

  const { from, walk, isDue, advice } = way;
  const walkNotes = [format.distance(way.distanceM)];
  if (ride && walk.leaveAt > Date.parse(session.startAt)) {
    walkNotes.push(t("wayBack.leaveBy", { time: format.time(walk.leaveAt) }));
  }

  return (
    <Stack>
      <Stack gap="none">
        <Text variant="headline" colour={isDue ? "warning" : "text"} tabular>
          {advice}
        </Text>
        <Text variant="small" colour="muted" tabular>
          {t("session.paidUntil", { time: format.time(session.endAt) })}
        </Text>
      </Stack>
      {isLate && <Banner tone="warning" message={t("wayBack.late")} />}
      {ride && (
        <JourneyCard
          journey={ride}
          origin={{ name: t("wayBack.here"), ...from }}
          destination={{ name: session.zoneName, ...session.position }}
        />
      )}
      {!way.isAtTheCar && (
        <RowGroup>
          <Row
            icon="walk"
            title={t("wayBack.onFoot", { duration: format.duration(walk.minutes) })}
            subtitle={walkNotes.join(" · ")}
          />
        </RowGroup>
      )}
    </Stack>
  );
}

function WhereAreYou() {
  const { t } = useTranslation(["parking", "general"]);
  const { openSettings } = useRuntime();
  const access = useLocationAccess();
  if (access === "checking" || access === "granted") {
    return <Banner icon="locate-outline" message={t("wayBack.locating")} />;
  }
  const action =
    access === "unasked"
      ? { label: t("wayBack.allowLocation"), onPress: () => void askForLocation() }
      : { label: t("general:openSettings"), onPress: openSettings };
  return <Banner icon="locate-outline" message={t("wayBack.needsLocation")} action={action} />;
}

const styles = StyleSheet.create({
  map: { minHeight: 168, paddingHorizontal: space.lg, paddingBottom: space.xs },
  directions: { flexGrow: 0 },
});
