import { addMinutes, MINUTE_MS, pragueDate, type Instant, type Journey } from "@orloj/common";
import { Inline } from "@/components/stack";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";
import { useByClock } from "@/hooks/use-now";
import { useJourneyWording } from "../hooks/use-journey-wording";

const COUNTED_FROM_MIN = 60;

/** A journey's changes and walking, and when to set out. */
export function JourneyGist({ journey }: { journey: Journey }) {
  return (
    <Inline spread wrap gap="xs">
      <Text variant="caption" colour="muted">
        {useJourneyWording(journey).effort}
      </Text>
      <LeavesIn departAt={journey.departAt} />
    </Inline>
  );
}

/** Counts down to a journey that is near, names another day's, and owns up to one that has gone. */
function LeavesIn({ departAt }: { departAt: Instant }) {
  const t = useRowTranslation("journeys");
  const format = useFormat();
  const minutes = useByClock((now) => Math.trunc((Date.parse(departAt) - now) / MINUTE_MS));
  const day = pragueDate(departAt);

  if (minutes < 0) {
    return (
      <Text variant="label" colour="warning">
        {t("left", { age: format.age(-minutes * MINUTE_MS) })}
      </Text>
    );
  }
  const isNear = minutes < COUNTED_FROM_MIN;
  if (!isNear && day === pragueDate(addMinutes(departAt, -minutes))) return null;
  const countdown = minutes === 0 ? t("leavesNow") : t("leavesIn", { minutes });
  return (
    <Text variant="label" colour="accent">
      {isNear ? countdown : format.day(day)}
    </Text>
  );
}
