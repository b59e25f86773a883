import { MINUTE_MS } from "@orloj/common";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable, type TouchableProps } from "@/components/touchable";
import { space } from "@/constants/metrics";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { useByClock } from "@/hooks/use-now";
import { expectedAt, type BoardRow } from "../lib/board";
import { DelayLabel } from "./delay-label";
import { LineBadge } from "./line-badge";
import { WheelchairMark } from "./wheelchair-mark";

interface Props extends Pick<TouchableProps, "style" | "onPressIn" | "onPress"> {
  row: BoardRow;
  /** It leaves soon enough for minutes to go and a delay to mean something. */
  soon: boolean;
}

export const DepartureRow = memo(function DepartureRow({ row, soon, style, ...press }: Props) {
  const t = useRowTranslation("transport");
  const format = useFormat();
  const isCramped = useIsCramped();
  const time = format.clockTime(row.at);
  const countsDown = soon && !row.disruption;
  const colour = row.disruption ? "muted" : "text";
  const notes = [
    countsDown && time,
    row.platform && t("platform", { platform: row.platform }),
  ].filter(Boolean);
  const Frame = press.onPress ? Touchable : View;

  const badge = <LineBadge line={row} style={styles.line} />;
  const headsign = (
    <Text numberOfLines={isCramped ? undefined : 2} colour={colour} style={styles.headsign}>
      {row.headsign}
    </Text>
  );

  return (
    <Frame style={[styles.row, style]} {...press}>
      {!isCramped && badge}
      <Stack gap="none" grow>
        <Inline spread>
          {isCramped ? badge : headsign}
          <Text
            variant="strong"
            tabular
            colour={colour}
            style={[styles.when, row.disruption && styles.struck]}
          >
            {countsDown ? <MinutesToGo until={expectedAt(row)} /> : time}
          </Text>
        </Inline>
        {isCramped && headsign}
        <Inline gap="none" spread wrap style={styles.notes}>
          <Inline gap="xs">
            {notes.length > 0 && (
              <Text variant="caption" colour="muted" tabular>
                {notes.join(" · ")}
              </Text>
            )}
            {row.lowFloor && <WheelchairMark label={t("lowFloor")} />}
          </Inline>
          {(soon || row.disruption) && (
            <DelayLabel delaySec={row.delaySec} disruption={row.disruption} />
          )}
        </Inline>
      </Stack>
    </Frame>
  );
});

function MinutesToGo({ until }: { until: number }): string {
  const t = useRowTranslation("transport");
  const format = useFormat();
  const minutes = useByClock((now) => Math.round((until - now) / MINUTE_MS));
  return minutes > 0 ? format.duration(minutes) : t("now");
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: 52,
    paddingVertical: space.sm,
  },
  line: { minWidth: 38 },
  // Regional names such as "Praha,Českomoravská" have no space to wrap at.
  headsign: { minWidth: 0 },
  when: { flexShrink: 0 },
  notes: { columnGap: space.sm },
  struck: { textDecorationLine: "line-through" },
});
