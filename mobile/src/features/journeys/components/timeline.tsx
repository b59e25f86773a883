import { isRide, MINUTE_MS, type RideSection, type WalkSection } from "@orloj/common";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { ModeIcon } from "@/features/transport";
import { useFormat } from "@/hooks/use-format";
import type { JourneyEnds } from "../lib/journey-ends";
import { sectionMinutes, spareMsBefore, type LiveJourney } from "../lib/live-journey";
import { RideSteps } from "./ride-steps";
import { ON_FOOT, StopTime, TimelineRow } from "./timeline-row";

/** A shorter walk is mostly stairs and escalators, of which metres tell nothing. */
const MEASURED_FROM_M = 10;

export function Timeline({ journey, origin, destination }: JourneyEnds & { journey: LiveJourney }) {
  const { sections } = journey;
  return (
    <View>
      {sections.map((section, index) => {
        const [before, after] = [sections[index - 1], sections[index + 1]];
        const next = after && isRide(after) ? after : undefined;
        if (!isRide(section)) {
          return (
            <Fragment key={index}>
              {!before && (
                <TimelineRow mark="stop" time={<StopTime at={section.departAt} />} below={ON_FOOT}>
                  <Text variant="strong">{origin.name}</Text>
                </TimelineRow>
              )}
              <Interlude journey={journey} walk={section} next={next} />
              {!after && (
                <TimelineRow mark="stop" time={<StopTime at={section.arriveAt} />} above={ON_FOOT}>
                  <Text variant="strong">{destination.name}</Text>
                </TimelineRow>
              )}
            </Fragment>
          );
        }
        return (
          <Fragment key={index}>
            <RideSteps
              ride={section}
              above={before && railTo(section)}
              below={after && railTo(next)}
            />
            {next && <Interlude journey={journey} next={next} />}
          </Fragment>
        );
      })}
    </View>
  );
}

const railTo = (ride: RideSection | undefined) =>
  ride?.connection === "stayAboard" ? ride.colour : ON_FOOT;

interface InterludeProps {
  journey: LiveJourney;
  walk?: WalkSection;
  next: RideSection | undefined;
}

/** What happens off the vehicles: a walk, a wait, or both. */
function Interlude({ journey, walk, next }: InterludeProps) {
  const { t } = useTranslation("journeys");
  const format = useFormat();
  const spareMin = next && Math.round((spareMsBefore(journey, next) ?? 0) / MINUTE_MS);
  const rail = railTo(next);

  return (
    <TimelineRow above={rail} below={rail} time={walk && <ModeIcon mode="walk" size={20} />}>
      <View style={styles.interlude}>
        {walk && (
          <Text variant="small" colour="soft">
            {walk.distanceM < MEASURED_FROM_M
              ? t("walkFor", { minutes: sectionMinutes(walk) })
              : t("walk", {
                  distance: format.distance(walk.distanceM),
                  duration: format.duration(sectionMinutes(walk)),
                })}
          </Text>
        )}
        {spareMin !== undefined && spareMin > 0 && (
          <Text variant="caption" colour="muted">
            {t("wait", { duration: format.duration(spareMin) })}
          </Text>
        )}
        {next?.connection && (
          <Text variant="label" colour="success">
            {t(`connection.${next.connection}`, { line: next.lineCode })}
          </Text>
        )}
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({ interlude: { paddingVertical: space.sm } });
