import type { ParkingSession } from "@orloj/common";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space } from "@/constants/metrics";
import { ZoneTile } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { awaitedRefundMinor, placeOf } from "../lib/session-facts";
import { openZoneSheetLike } from "../lib/zone-draft";
import { StateBadge } from "./state-badge";

export const HistoryRow = memo(function HistoryRow({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const navigation = useAppNavigation();
  const { id: sessionId, state, startAt, note } = session;
  const end =
    state === "failed" ? "" : `–${format.clockTime(session.endedEarlyAt ?? session.endAt)}`;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("Session", { sessionId })}
        style={styles.summary}
      >
        <ZoneTile type={session.zoneType} />
        <Stack gap="none" grow>
          <Text numberOfLines={2}>{placeOf(session)}</Text>
          <Text variant="caption" colour="muted" tabular>
            {`${format.date(startAt)} · ${format.clockTime(startAt)}${end}`}
          </Text>
          {note ? (
            <Text variant="caption" colour="soft" numberOfLines={1}>
              {note}
            </Text>
          ) : null}
        </Stack>
        <Text variant="strong" tabular>
          {format.money(session.amountMinor - session.refundedMinor)}
        </Text>
      </Touchable>
      <Inline style={styles.foot}>
        <Inline grow wrap>
          <Text variant="label" colour="soft" tabular>
            {session.plateSnapshot}
          </Text>
          <StateBadge state={state} />
          {awaitedRefundMinor(session) > 0 && <Badge label={t("refund.badge")} tone="warning" />}
        </Inline>
        {state !== "pending" && (
          <Button
            label={t("parkAgain")}
            variant="quiet"
            compact
            onPress={() => openZoneSheetLike(session)}
          />
        )}
      </Inline>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, marginBottom: space.sm },
  summary: {
    flexDirection: "row",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
  },
  foot: { minHeight: 48, paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: 2 },
});
