import type { LineDetail, LineStop } from "@orloj/common";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Inline, Stack } from "@/components/stack";
import { Text } from "@/components/text";
import { space, textGrowth, TOUCH_SIZE } from "@/constants/metrics";
import type { PageProps } from "@/lib/navigation";
import { useLine } from "../api/transit";
import { LineBadge, useLineName } from "../components/line-badge";
import { LineMap } from "../components/line-map";
import { LineStops } from "../components/line-stops";
import { ServiceAlerts } from "../components/service-alerts";
import { markOf } from "../lib/line-mark";

const directionTowards = (line: LineDetail | undefined, headsign: string | undefined) =>
  Math.max(0, line?.directions.findIndex((direction) => direction.headsign === headsign) ?? 0);

export function LinePage({ route: { params }, navigation }: PageProps<"Line">) {
  const { t } = useTranslation("transport");
  const lineName = useLineName();
  const query = useLine(params.lineId);
  const line = query.data;
  const [directionIndex = directionTowards(line, params.headsign), setDirectionIndex] =
    useState<number>();
  const direction = line?.directions[directionIndex];

  const heading = {
    title: line ? lineName(markOf(line)) : t("line.title"),
    action: line && <LineBadge line={markOf(line)} large />,
  };
  if (!line || !direction) {
    return (
      <Page {...heading}>
        <QueryView query={query} skeletonRows={6}>
          {() => (
            <EmptyState icon="moon-outline" title={t("line.idle")} hint={t("line.idleHint")} />
          )}
        </QueryView>
      </Page>
    );
  }

  const openStop = ({ stopId, name }: Pick<LineStop, "stopId" | "name">) =>
    navigation.push("Stop", { stopId, name, lineId: line.id });

  return (
    <Page {...heading} unscrolled>
      <Stack gap="sm" style={styles.top}>
        <LineMap line={line} direction={direction} onOpenStop={openStop} />
        <Inline spread style={styles.direction}>
          <Text variant="subhead" maxFontSizeMultiplier={textGrowth.tight} aria-live="polite">
            {t("towards", { headsign: direction.headsign })}
          </Text>
          {line.directions.length > 1 && (
            <IconButton
              label={t("line.reverse")}
              icon="swap-vertical"
              colour="accent"
              onPress={() => setDirectionIndex(1 - directionIndex)}
            />
          )}
        </Inline>
      </Stack>
      <LineStops
        key={directionIndex}
        stops={direction.stops}
        colour={line.colour}
        onOpenStop={openStop}
        header={
          <Stack gap="sm">
            <SavedAge query={query} />
            <ServiceAlerts alerts={line.alerts} />
          </Stack>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  direction: { minHeight: TOUCH_SIZE },
});
