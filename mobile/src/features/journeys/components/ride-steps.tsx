import { SECOND_MS, type JourneyStop } from "@orloj/common";
import { useState, type ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/icon";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { space, TOUCH_SIZE } from "@/constants/metrics";
import { DelayLabel, LineBadge, ModeIcon, WheelchairMark } from "@/features/transport";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useIsCramped } from "@/hooks/use-cramped";
import { useFormat } from "@/hooks/use-format";
import {
  expectedArrival,
  expectedDeparture,
  sectionMinutes,
  type LiveRide,
} from "../lib/live-journey";
import { StopTime, TimelineRow, type Rail } from "./timeline-row";

interface Props {
  ride: LiveRide;
  /** The rails by which the timeline comes in and goes on. */
  above: Rail | undefined;
  below: Rail | undefined;
}

export function RideSteps({ ride, above, below }: Props) {
  const { t } = useTranslation("transport");
  const navigation = useAppNavigation();
  const isCramped = useIsCramped();
  const { colour, lineId, headsign } = ride;
  return (
    <>
      <StopStep
        stop={ride.from}
        lineId={lineId}
        time={<StopTime at={ride.departAt} delaySec={ride.delaySec} />}
        above={above}
        below={colour}
      />
      <Touchable onPress={() => navigation.navigate("Line", { lineId, headsign })}>
        <TimelineRow above={colour} below={colour} time={<ModeIcon mode={ride.mode} size={20} />}>
          <Inline wrap={isCramped}>
            <LineBadge line={ride} />
            <Text variant="small">{t("towards", { headsign })}</Text>
          </Inline>
          <Inline>
            <DelayLabel
              delaySec={ride.delaySec ?? ride.arrivalDelaySec}
              disruption={ride.disruption}
            />
            {ride.lowFloor && <WheelchairMark label={t("lowFloor")} />}
          </Inline>
        </TimelineRow>
      </Touchable>
      <PassedStops ride={ride} />
      <StopStep
        stop={ride.to}
        time={<StopTime at={ride.arriveAt} delaySec={ride.arrivalDelaySec} />}
        above={colour}
        below={below}
      />
    </>
  );
}

function StopStep({
  stop: { stopId, name, platform },
  lineId,
  ...row
}: Omit<ComponentProps<typeof TimelineRow>, "children"> & { stop: JourneyStop; lineId?: string }) {
  const { t } = useTranslation("transport");
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate("Stop", { stopId, name, lineId })}>
      <TimelineRow mark="stop" {...row}>
        <Inline spread wrap gap="none" style={styles.stop}>
          <Text variant="strong">{name}</Text>
          {platform !== undefined && (
            <Text variant="caption" colour="muted">
              {t("platform", { platform })}
            </Text>
          )}
        </Inline>
      </TimelineRow>
    </Touchable>
  );
}

function PassedStops({ ride }: { ride: LiveRide }) {
  const { t } = useTranslation("journeys");
  const format = useFormat();
  const [unfolded, setUnfolded] = useState(false);
  const rails = { above: ride.colour, below: ride.colour };
  const passingTime = (afterSec: number) =>
    Math.min(expectedDeparture(ride) + afterSec * SECOND_MS, expectedArrival(ride));

  const summary = (
    <TimelineRow {...rails}>
      <Inline gap="xs" style={styles.summary}>
        <Text variant="caption" colour="muted">
          {t("stops", { count: ride.stops.length + 1 })} · {format.duration(sectionMinutes(ride))}
        </Text>
        {ride.stops.length > 0 && (
          <Icon name={unfolded ? "chevron-up" : "chevron-down"} size={16} colour="muted" />
        )}
      </Inline>
    </TimelineRow>
  );
  if (ride.stops.length === 0) return summary;

  return (
    <>
      <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)}>
        {summary}
      </Touchable>
      {unfolded &&
        ride.stops.map(({ name, afterSec }, index) => (
          <TimelineRow
            key={index}
            mark="passed"
            time={
              <Text variant="caption" colour="muted" tabular>
                {format.clockTime(passingTime(afterSec))}
              </Text>
            }
            {...rails}
          >
            <Text variant="small" colour="soft">
              {name}
            </Text>
          </TimelineRow>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  stop: { columnGap: space.sm },
  summary: { minHeight: TOUCH_SIZE - 2 * space.xs },
});
