import type { Vehicle } from "@orloj/common";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { corner } from "@/constants/metrics";
import { themed } from "@/hooks/use-theme";
import { useVehiclePhoto } from "../api/vehicles";
import { DrawnCar } from "./drawn-car";

/** A thumbnail of the vehicle's photo, or a drawn car. */
export function VehiclePicture({ vehicle }: { vehicle: Vehicle }) {
  return <PhotoFrame base64={useVehiclePhoto(vehicle)} />;
}

export function PhotoFrame({ base64, large }: { base64?: string | null; large?: boolean }) {
  const { t } = useTranslation("vehicles");
  const styles = useStyles();
  return (
    <View style={[styles.frame, large ? styles.large : styles.small]}>
      {base64 ? (
        <Image
          source={{ uri: `data:image/jpeg;base64,${base64}` }}
          cachePolicy="none"
          accessibilityLabel={t("photo.label")}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <DrawnCar />
      )}
    </View>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    frame: {
      alignItems: "center",
      justifyContent: "center",
      overflow: "hidden",
      backgroundColor: palette.raised,
    },
    small: { width: 72, height: 54, borderRadius: corner.lg },
    large: { height: 168, borderRadius: corner.xl },
  }),
);
