import { MINUTE_MS, pragueDate, SECOND_MS, type Instant } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Text } from "@/components/text";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";

const COUNTED_FROM_MIN = 60;

/** Counts down to a journey that is near, names another day's, and owns up to one that has gone. */
export function LeavesIn({ departAt }: { departAt: Instant }) {
  const { t } = useTranslation("journeys");
  const format = useFormat();
  const now = useNow(10 * SECOND_MS);
  const minutes = Math.trunc((Date.parse(departAt) - now) / MINUTE_MS);
  const day = pragueDate(departAt);

  if (minutes < 0) {
    return (
      <Text variant="label" colour="warning">
        {t("left", { age: format.age(-minutes * MINUTE_MS) })}
      </Text>
    );
  }
  const isNear = minutes < COUNTED_FROM_MIN;
  if (!isNear && day === pragueDate(now)) return null;
  const countdown = minutes === 0 ? t("leavesNow") : t("leavesIn", { minutes });
  return (
    <Text variant="label" colour="accent">
      {isNear ? countdown : format.day(day)}
    </Text>
  );
}
