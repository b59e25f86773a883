import type { LiveVehicle } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { Badge } from "@/components/badge";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { Inline } from "@/components/stack";
import { useAppNavigation } from "@/hooks/use-app-navigation";
import { useDelayWording } from "./delay-label";
import { LineBadge, useLineName } from "./line-badge";

interface Props {
  vehicle: LiveVehicle;
  offersLine: boolean;
  onClose: () => void;
}

export function VehicleSheet({ vehicle, offersLine, onClose }: Props) {
  const { t } = useTranslation("transport");
  const navigation = useAppNavigation();
  const lineName = useLineName();
  const { lineId, headsign, delaySec, lowFloor } = vehicle;

  function openLine() {
    onClose();
    navigation.navigate("Line", { lineId, headsign });
  }

  return (
    <Sheet
      title={lineName(vehicle)}
      subtitle={headsign ? t("towards", { headsign }) : t("directionUnknown")}
      leading={<LineBadge line={vehicle} large />}
      onClose={onClose}
    >
      <Inline wrap>
        <Badge icon="time-outline" {...useDelayWording(delaySec)} />
        {lowFloor && <Badge label={t("lowFloor")} />}
      </Inline>
      {offersLine && <Button label={t("line.open")} variant="secondary" onPress={openLine} />}
    </Sheet>
  );
}
