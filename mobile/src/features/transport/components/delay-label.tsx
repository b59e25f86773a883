import type { Departure } from "@orloj/common";
import { Text } from "@/components/text";
import type { Tone } from "@/constants/palette";
import { useRowTranslation } from "@/hooks/use-language";

const SERIOUS_DELAY_MIN = 5;

export function useDelayWording(delaySec: number | undefined): { label: string; tone: Tone } {
  const t = useRowTranslation("transport");
  if (delaySec === undefined) return { label: t("delay.unknown"), tone: "muted" };
  const minutes = Math.trunc(delaySec / 60);
  if (minutes === 0) return { label: t("delay.none"), tone: "success" };
  if (minutes < 0) return { label: t("delay.early", { minutes: -minutes }), tone: "info" };
  return {
    label: t("delay.late", { minutes }),
    tone: minutes < SERIOUS_DELAY_MIN ? "warning" : "danger",
  };
}

/** How a trip is running: late, on time, or not at all. */
export function DelayLabel({ delaySec, disruption }: Pick<Departure, "delaySec" | "disruption">) {
  const t = useRowTranslation("transport");
  const { label, tone } = useDelayWording(delaySec);
  return disruption ? (
    <Text variant="label" colour="danger">
      {t(`disruption.${disruption}`)}
    </Text>
  ) : (
    <Text variant="caption" colour={tone}>
      {label}
    </Text>
  );
}
