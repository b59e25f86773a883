import type { ParkingSession } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/row";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useFormat } from "@/hooks/use-format";
import { useWayBack } from "../hooks/use-ways-back";

export function WayBackRow({ session }: { session: ParkingSession }) {
  const { t } = useTranslation("parking");
  const format = useFormat();
  const navigation = useAppNavigation();
  const way = useWayBack(session);

  function summary(): string | undefined {
    if (!way || way.isAtTheCar) return way?.advice;
    const duration = format.duration(way.ride?.durationMin ?? way.walk.minutes);
    return `${way.advice} · ${t(way.ride ? "wayBack.byTransit" : "wayBack.onFoot", { duration })}`;
  }

  return (
    <Row
      icon="navigate-outline"
      tone={way?.isDue ? "warning" : "muted"}
      title={t("wayBack.title")}
      subtitle={summary()}
      onPress={() => navigation.navigate("WayBack", { sessionId: session.id })}
    />
  );
}
