import { inPrague, pragueDate, type ParkingSession } from "@orloj/common";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space, TOUCH_SIZE } from "@/constants/metrics";
import { ZoneTile } from "@/features/zones";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { awaitedRefundMinor, placeOf } from "../lib/session-facts";
import { openZoneSheetLike } from "../lib/zone-draft";
import { StateBadge } from "./state-badge";

const TILE_SIZE = 36;

export const HistoryRow = memo(function HistoryRow({ session }: { session: ParkingSession }) {
  const t = useRowTranslation("parking");
  const format = useFormat();
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const { id: sessionId, state, startAt, note } = session;
  const neverCovered = state === "failed" || state === "pending";
  const awaitsRefund = awaitedRefundMinor(session) > 0;
  const endAt = session.endedEarlyAt ?? session.endAt;
  const endDay =
    pragueDate(endAt) === pragueDate(startAt)
      ? "–"
      : ` – ${format.weekday(inPrague(endAt).isoWeekday())}\u00a0`;
  const end = neverCovered ? "" : endDay + format.clockTime(endAt);
  const amount = state !== "pending" && (
    <Text variant="strong" tabular>
      {format.money(session.amountMinor - session.refundedMinor)}
    </Text>
  );

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate("Session", { sessionId })}
        style={styles.summary}
      >
        <ZoneTile type={session.zoneType} size={TILE_SIZE} />
        <Stack gap="none" grow>
          <Text numberOfLines={2}>{placeOf(session)}</Text>
          <Text variant="caption" colour="muted" tabular>
            {`${format.date(startAt)} · ${format.clockTime(startAt)}${end}`}
          </Text>
          {isCramped && amount}
          {note ? (
            <Text variant="caption" colour="soft" numberOfLines={1}>
              {note}
            </Text>
          ) : null}
          {(neverCovered || awaitsRefund) && (
            <Inline wrap gap="xs" style={styles.badges}>
              {neverCovered && <StateBadge state={state} />}
              {awaitsRefund && <Badge label={t("refund.badge")} tone="warning" />}
            </Inline>
          )}
        </Stack>
        {!isCramped && amount}
      </Touchable>
      <Inline wrap gap="none" style={styles.foot}>
        <Text variant="label" colour="soft" tabular>
          {session.plateSnapshot}
        </Text>
        {state !== "pending" && (
          <Button
            label={t("parkAgain")}
            variant="quiet"
            compact
            style={styles.again}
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
  foot: {
    minHeight: TOUCH_SIZE,
    alignContent: "center",
    paddingLeft: space.lg + TILE_SIZE + space.md,
    paddingRight: space.xs,
  },
  badges: { marginVertical: space.xs },
  again: { marginLeft: "auto", maxWidth: "100%" },
});
