import { SECOND_MS, type ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/row";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useNow } from "@/hooks/use-now";
import { useWaysBack } from "../hooks/use-ways-back";

export function WayBackRow({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const navigation = useAppNavigation();
  const now = useNow(10 * SECOND_MS);
  const [way] = useWaysBack([session]);
  const isAway = way && !way.isAtTheCar;
  const isDue = isAway && now >= way.leaveAt;

  function summary(): string | undefined {
    if (!isAway) return way && t("wayBack.atTheCar");
    const leave = isDue
      ? t("wayBack.leaveNow")
      : t("wayBack.leaveBy", { time: format.time(way.leaveAt) });
    const travel = way.ride
      ? t("wayBack.byTransit", { duration: format.duration(way.ride.durationMin) })
      : t("wayBack.onFoot", { duration: format.duration(way.walk.minutes) });
    return `${leave} · ${travel}`;
  }

  return (
    <Row
      icon="navigate-outline"
      tone={isDue ? "warning" : "muted"}
      title={t("wayBack.title")}
      subtitle={summary()}
      onPress={() => navigation.navigate("WayBack", { sessionId: session.id })}
    />
  );
}
