import type { LineStop } from "@orloj/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { List } from "@/components/list";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { CONTROL_HEIGHT, corner, space } from "@/constants/metrics";
import { useFormat } from "@/hooks/use-format";
import { themed } from "@/hooks/use-theme";
import { useLoadStopAhead } from "../api/transit";
import { LineBadge } from "./line-badge";
import { WheelchairMark } from "./wheelchair-mark";

interface Props {
  stops: LineStop[];
  colour: string;
  header: ReactElement;
  onOpenStop: (stop: LineStop) => void;
}

export function LineStops({ stops, colour, header, onOpenStop }: Props) {
  const { t } = useTranslation("transport");
  const styles = useStyles();
  const format = useFormat();
  const loadStop = useLoadStopAhead();
  const drawn = { backgroundColor: colour };

  return (
    <List
      data={stops}
      ListHeaderComponent={header}
      renderItem={({ item: stop, index }) => {
        const [isFirst, isLast] = [index === 0, index === stops.length - 1];
        return (
          <Touchable
            style={styles.stop}
            onPressIn={() => loadStop(stop.stopId)}
            onPress={() => onOpenStop(stop)}
          >
            <View style={styles.rail}>
              <View style={[styles.track, !isFirst && drawn]} />
              <View style={[styles.dot, { borderColor: colour }]} />
              <View style={[styles.track, !isLast && drawn]} />
            </View>
            <Stack gap="none" grow style={styles.name}>
              <Inline wrap>
                <Text variant={isFirst || isLast ? "strong" : "body"}>{stop.name}</Text>
                {stop.metro.map((line) => (
                  <LineBadge key={line.lineId} line={line} />
                ))}
                {stop.stepFree && <WheelchairMark label={t("stepFree")} />}
              </Inline>
              {stop.onRequest && (
                <Text variant="caption" colour="muted">
                  {t("onRequest")}
                </Text>
              )}
            </Stack>
            {!isFirst && (
              <Text variant="caption" colour="muted" tabular>
                {format.duration(stop.minutes)}
              </Text>
            )}
          </Touchable>
        );
      }}
    />
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    stop: { flexDirection: "row", alignItems: "center", gap: space.md, minHeight: CONTROL_HEIGHT },
    rail: { alignSelf: "stretch", alignItems: "center", width: 24 },
    track: { flex: 1, width: 4, marginVertical: -1 },
    dot: {
      width: 16,
      height: 16,
      borderWidth: 4,
      borderRadius: corner.pill,
      backgroundColor: palette.onFill,
    },
    name: { paddingVertical: space.xs },
  }),
);
