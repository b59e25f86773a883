import { SECOND_MS } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCramped } from "@/hooks/use-cramped";
import { useNow } from "@/hooks/use-now";
import { isRefusal } from "@/lib/api/errors";
import { useLoadStopAhead } from "../api/transit";
import { useLiveRows } from "../hooks/use-live-rows";
import { leavesSoon, upcomingRows } from "../lib/board";
import type { FavouriteStop } from "../lib/favourites";
import { DepartureRow } from "./departure-row";

const DEPARTURES_SHOWN = 3;

export function FavouriteCard({ stop }: { stop: FavouriteStop }) {
  const { t } = useTranslation(["transport", "general", "errors"]);
  const navigation = useAppNavigation();
  const loadStop = useLoadStopAhead();
  const isCramped = useIsCramped();
  const now = useNow(15 * SECOND_MS);
  const live = useLiveRows(stop.id, DEPARTURES_SHOWN);
  const rows = upcomingRows(live.rows, [], now);

  function whyEmpty() {
    if (isRefusal(live.error, "STOP_NOT_FOUND")) return t("errors:STOP_NOT_FOUND");
    if (live.isLost) return t("favourites.offline");
    return live.board ? t("stop.noMore") : t("general:loading");
  }

  return (
    <Card
      style={styles.card}
      onPressIn={() => loadStop(stop.id)}
      onPress={() => navigation.navigate("Stop", { stopId: stop.id, name: stop.name })}
    >
      <Inline style={styles.line}>
        {!isCramped && <Icon name="star" size={16} colour="accent" />}
        <Stack grow>
          <Text variant="strong">{stop.name}</Text>
        </Stack>
        {!isCramped && <Icon name="chevron-forward" size={18} colour="muted" />}
      </Inline>
      {rows.map((row, index) => (
        <DepartureRow key={index} row={row} soon={leavesSoon(row, now)} />
      ))}
      {rows.length === 0 && (
        <Text variant="small" colour="muted" style={styles.line}>
          {whyEmpty()}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.sm },
  line: { paddingVertical: space.xs },
});
