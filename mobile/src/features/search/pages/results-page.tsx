import { useTranslation } from "react-i18next";
import { Page } from "@/components/page";
import { Segments } from "@/components/segments";
import { Stack } from "@/components/stack";
import { JourneyOptions } from "@/features/journeys";
import { ZoneSheet } from "@/features/parking";
import type { PageProps } from "@/lib/navigation";
import { createStoredState } from "@/lib/stored-state";
import { ByCar, usePrefetchParking } from "../components/by-car";
import { OriginBar } from "../components/origin-bar";
import { useHere } from "../hooks/use-here";

const useTravelMode = createStoredState<{ mode: "transit" | "car" }>("travel-mode", {
  mode: "transit",
});

export function ResultsPage({ route: { params: trip }, navigation }: PageProps<"SearchResults">) {
  const { t } = useTranslation("search");
  const { mode } = useTravelMode();
  const here = useHere();
  const origin = trip.origin === "here" ? here : trip.origin;
  const destination = trip.destination === "here" ? here : trip.destination;
  usePrefetchParking(destination);

  return (
    <Page title={destination.name} overline={destination.district}>
      <Stack gap="sm">
        <OriginBar
          name={origin.name}
          onChange={() => navigation.navigate("SearchOrigin", { destination: trip.destination })}
          onSwap={() =>
            navigation.setParams({ origin: trip.destination, destination: trip.origin })
          }
        />
        <Segments
          value={mode}
          onChange={(chosen) => useTravelMode.setState({ mode: chosen })}
          options={[
            { value: "transit", label: t("modes.transit"), icon: "bus-outline" },
            { value: "car", label: t("modes.car"), icon: "car-outline" },
          ]}
        />
      </Stack>
      {mode === "transit" ? (
        <JourneyOptions origin={origin} destination={destination} />
      ) : (
        <ByCar origin={origin} destination={destination} />
      )}
      <ZoneSheet />
    </Page>
  );
}
