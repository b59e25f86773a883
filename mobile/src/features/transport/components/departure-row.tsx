import { MINUTE_MS, SECOND_MS } from "@orloj/common";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { expectedAt, type BoardRow } from "../lib/board";
import { DelayLabel } from "./delay-label";
import { LineBadge } from "./line-badge";
import { WheelchairMark } from "./wheelchair-mark";

interface Props {
  row: BoardRow;
  /** It leaves soon enough for minutes to go and a delay to mean something. */
  soon: boolean;
}

export const DepartureRow = memo(function DepartureRow({ row, soon }: Props) {
  const { t } = useTranslation("transport");
  const format = useFormat();
  const time = format.clockTime(row.at);
  const countsDown = soon && !row.disruption;
  const notes = [
    countsDown && time,
    row.platform && t("platform", { platform: row.platform }),
  ].filter(Boolean);

  return (
    <Inline gap="md" style={styles.row}>
      <View style={styles.line}>
        <LineBadge line={row} />
      </View>
      <Stack gap="none" grow>
        <Text numberOfLines={2} colour={row.disruption ? "muted" : "text"}>
          {row.headsign}
        </Text>
        <Inline gap="xs">
          {notes.length > 0 && (
            <Text variant="caption" colour="muted" tabular>
              {notes.join(" · ")}
            </Text>
          )}
          {row.lowFloor && <WheelchairMark label={t("lowFloor")} />}
        </Inline>
      </Stack>
      <View style={styles.when}>
        {countsDown ? (
          <MinutesToGo until={expectedAt(row)} />
        ) : (
          <Text
            variant="strong"
            tabular
            colour={row.disruption ? "muted" : "text"}
            style={row.disruption && styles.struck}
          >
            {time}
          </Text>
        )}
        {row.disruption && (
          <Text variant="label" colour="danger">
            {t(`disruption.${row.disruption}`)}
          </Text>
        )}
        {countsDown && <DelayLabel delaySec={row.delaySec} />}
      </View>
    </Inline>
  );
});

function MinutesToGo({ until }: { until: number }) {
  const { t } = useTranslation("transport");
  const format = useFormat();
  const minutes = Math.round((until - useNow(5 * SECOND_MS)) / MINUTE_MS);
  return (
    <Text variant="strong" tabular>
      {minutes > 0 ? format.duration(minutes) : t("now")}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: space.sm },
  line: { minWidth: 38 },
  when: { alignItems: "flex-end", maxWidth: "40%" },
  struck: { textDecorationLine: "line-through" },
});
