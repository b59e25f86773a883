import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { IconButton } from "@/components/button";
import { toast } from "@/components/toast";
import { coordinatesOf, type JourneyEnd } from "../lib/journey-ends";

function directionsUrl(to: JourneyEnd): string {
  const point = coordinatesOf(to);
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${point}&dirflg=d`,
    // Android lets the user choose among the apps that take this address.
    android: `geo:${point}?q=${point}`,
    default: `https://www.openstreetmap.org/directions?to=${point}`,
  });
}

/** Orloj has no road routing, so the drive is left to the phone's navigation app. */
export function DriveButton({ to }: { to: JourneyEnd }) {
  const { t } = useTranslation("journeys");
  const drive = () =>
    openURL(directionsUrl(to)).catch(() => toast({ tone: "warning", title: t("drive.noApp") }));
  return (
    <IconButton
      label={t("drive.to", { name: to.name })}
      icon="navigate-outline"
      colour="accent"
      onPress={() => void drive()}
    />
  );
}
