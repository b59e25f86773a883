import { MINUTE_MS, pragueDate, type Instant, type Journey } from "@orloj/common";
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

/** Names any day but today, counts down to a journey that is near, and owns up to one that has gone. */
function LeavesIn({ departAt }: { departAt: Instant }) {
  const t = useRowTranslation("journeys");
  const format = useFormat();
  const day = pragueDate(departAt);
  const isToday = useByClock((now) => pragueDate(now) === day);
  const minutes = useByClock((now) => Math.trunc((Date.parse(departAt) - now) / MINUTE_MS));

  function countdown() {
    if (minutes < 0) return t("left", { age: format.age(-minutes * MINUTE_MS) });
    if (minutes === 0) return t("leavesNow");
    return minutes < COUNTED_FROM_MIN && t("leavesIn", { minutes });
  }

  const notes = [!isToday && format.day(day), countdown()].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <Text variant="label" colour={minutes < 0 ? "warning" : "accent"}>
      {notes.join(" · ")}
    </Text>
  );
}
