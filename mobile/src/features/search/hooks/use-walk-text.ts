import { walkingMinutes } from "@orloj/common";
import { useFormat } from "@/hooks/use-format";
import { useRowTranslation } from "@/hooks/use-language";

/** "120 m · 2 min walk". */
export function useWalkText(): (metres: number) => string {
  const t = useRowTranslation("search");
  const format = useFormat();
  return (metres) =>
    metres === 0
      ? t("car.rightThere")
      : t("car.walk", {
          distance: format.distance(metres),
          time: format.duration(walkingMinutes(metres)),
        });
}
