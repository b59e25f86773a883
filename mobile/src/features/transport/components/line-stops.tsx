import type { LineStop } from "@orloj/common";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { List } from "@/components/list";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { CONTROL_HEIGHT, corner, space } from "@/constants/metrics";
import { useIsCramped } from "@/hooks/use-cramped";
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
  const isCramped = useIsCramped();
  const drawn = { backgroundColor: colour };

  return (
    <List
      data={stops}
      ListHeaderComponent={header}
      renderItem={({ item: stop, index }) => {
        const [isFirst, isLast] = [index === 0, index === stops.length - 1];
        const ride = !isFirst && format.duration(stop.minutes);
        const notes = [isCramped && ride, stop.onRequest && t("onRequest")].filter(Boolean);
        return (
          <Touchable
            style={styles.stop}
            onPressIn={() => loadStop(stop.stopId)}
            onPress={() => onOpenStop(stop)}
          >
            <View style={[styles.track, isFirst && styles.first, isLast && styles.last, drawn]} />
            <View style={[styles.dot, { borderColor: colour }]} />
            <Inline gap="none" wrap grow style={styles.name}>
              <Text variant={isFirst || isLast ? "strong" : "body"}>{stop.name}</Text>
              {stop.metro.map((line) => (
                <LineBadge key={line.lineId} line={line} />
              ))}
              {stop.stepFree && <WheelchairMark label={t("stepFree")} />}
              {notes.length > 0 && (
                <Text variant="caption" colour="muted" style={styles.note}>
                  {notes.join(" · ")}
                </Text>
              )}
            </Inline>
            {ride && !isCramped && (
              <Text variant="caption" colour="muted" tabular>
                {ride}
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
    track: { position: "absolute", top: -1, bottom: -1, left: 10, width: 4 },
    first: { top: "50%" },
    last: { bottom: "50%" },
    dot: {
      width: 16,
      height: 16,
      marginHorizontal: space.xs,
      borderWidth: 4,
      borderRadius: corner.pill,
      backgroundColor: palette.onFill,
    },
    name: { columnGap: space.sm, paddingVertical: space.xs },
    note: { width: "100%" },
  }),
);
