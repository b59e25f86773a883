import type { Vehicle } from "@orloj/common";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import { EmptyState } from "@/components/empty-state";
import { Icon } from "@/components/icon";
import { NumberPlate } from "@/components/number-plate";
import { Page } from "@/components/page";
import { QueryView } from "@/components/query-view";
import { SavedAge } from "@/components/saved-age";
import { Stack } from "@/components/stack";
import { SwipeToDelete } from "@/components/swipe-to-delete";
import { Text } from "@/components/text";
import { space } from "@/constants/metrics";
import { useIsCramped } from "@/hooks/use-cramped";
import type { PageProps } from "@/lib/navigation";
import { useVehicleDeletion, useVehicles } from "../api/vehicles";
import { VehiclePicture } from "../components/vehicle-picture";

export function VehiclesPage({ navigation }: PageProps<"Vehicles">) {
  const { t } = useTranslation("vehicles");
  const query = useVehicles();
  const deletion = useVehicleDeletion();

  return (
    <Page
      title={t("title")}
      footer={
        <Button label={t("add")} icon="add" onPress={() => navigation.navigate("VehicleForm")} />
      }
    >
      <SavedAge query={query} />
      <QueryView query={query} skeletonRows={2}>
        {(vehicles) =>
          vehicles.length === 0 ? (
            <EmptyState icon="car-outline" title={t("empty")} hint={t("emptyHint")} />
          ) : (
            <Stack gap="sm">
              {vehicles.map((vehicle) => (
                <SwipeToDelete
                  key={vehicle.id}
                  name={vehicle.plate}
                  onDelete={() => void deletion.ask(vehicle.id, vehicle.plate)}
                >
                  <VehicleCard
                    vehicle={vehicle}
                    onPress={() => navigation.navigate("VehicleForm", { vehicle })}
                  />
                </SwipeToDelete>
              ))}
              <Text variant="caption" colour="muted" centred>
                {t("swipeHint")}
              </Text>
            </Stack>
          )
        }
      </QueryView>
    </Page>
  );
}

function VehicleCard({ vehicle, onPress }: { vehicle: Vehicle; onPress: () => void }) {
  const isCramped = useIsCramped();
  const picture = <VehiclePicture vehicle={vehicle} />;
  return (
    <Card onPress={onPress} style={styles.card}>
      {!isCramped && picture}
      <Stack gap="xs" grow>
        {isCramped && picture}
        <NumberPlate plate={vehicle.plate} />
        {vehicle.description !== null && (
          <Text variant="small" colour="muted" numberOfLines={2}>
            {vehicle.description}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" size={18} colour="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: space.md },
});
