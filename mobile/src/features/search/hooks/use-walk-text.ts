import { walkingMinutes } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/use-format";

/** "120 m · 2 min walk". */
export function useWalkText(): (metres: number) => string {
  const { t } = useTranslation("search");
  const format = useFormat();
  return (metres) =>
    metres === 0
      ? t("car.rightThere")
      : t("car.walk", {
          distance: format.distance(metres),
          time: format.duration(walkingMinutes(metres)),
        });
}
