import { MINUTE_MS, pragueDate, SECOND_MS, type Instant } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";

const COUNTED_FROM_MIN = 60;

/** Counts down to a journey that is near, and names the day of one that isn't today. */
export function LeavesIn({ departAt }: { departAt: Instant }) {
  const { t } = useTranslation("journeys");
  const format = useFormat();
  const now = useNow(10 * SECOND_MS);
  const minutes = Math.trunc((Date.parse(departAt) - now) / MINUTE_MS);
  const day = pragueDate(departAt);

  const isNear = minutes >= 0 && minutes < COUNTED_FROM_MIN;
  if (!isNear && day === pragueDate(now)) return null;
  const countdown = minutes === 0 ? t("leavesNow") : t("leavesIn", { minutes });
  return (
    <Text variant="label" colour="accent">
      {isNear ? countdown : format.day(day)}
    </Text>
  );
}
