import type { LatLon } from "@orloj/common";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/button";
import { MapView } from "@/components/map/map-view";
import { Stack } from "@/components/stack";
import { FixedText } from "@/components/text";
import { column, space } from "@/constants/metrics";
import { MobilityPins } from "@/features/mobility";
import { openZoneSheet, RunningSessionPill, ZoneSheet } from "@/features/parking";
import { LiveVehicles } from "@/features/transport";
import { useIsCramped } from "@/hooks/use-cramped";
import { usePreciseFixes } from "@/hooks/use-position";
import { ZOOM } from "@/lib/map/camera";
import { CREDIT_STRIP_HEIGHT, type MapHandle } from "@/lib/map/map-engine";
import { CarParkPins } from "../components/car-park-pins";
import { CardPile } from "../components/card-pile";
import { LayerChips } from "../components/layer-chips";
import { LegendSheet } from "../components/legend-sheet";
import { LocationBanner } from "../components/location-banner";
import { MapNotice } from "../components/map-notice";
import { ParkHere } from "../components/park-here";
import { SearchPill } from "../components/search-pill";
import { UserPosition } from "../components/user-position";
import { ZoneChoiceSheet } from "../components/zone-choice-sheet";
import { ZoneLayers, ZONES_MIN_ZOOM } from "../components/zone-layers";
import { OPENING_CAMERA, useFollowingCamera } from "../hooks/use-following-camera";
import { useLocationPrompt } from "../hooks/use-location-prompt";
import { useZonesIn } from "../hooks/use-zones-in";
import { snappedToGrid } from "../lib/grid";
import { useMapLayers } from "../lib/map-layers";
import { chooseByTap, type Candidate } from "../lib/zone-choice";

export function MapPage() {
  const { t } = useTranslation("map");
  const { top } = useSafeAreaInsets();
  const isCramped = useIsCramped();
  const map = useRef<MapHandle>(null);
  const { viewport, followsUser, onViewportChange, showUser } = useFollowingCamera(map);
  const location = useLocationPrompt();
  const { vehicles, ...mobility } = useMapLayers();
  const [candidates, setCandidates] = useState<Candidate[]>([]);
  const [isLegendOpen, setLegendOpen] = useState(false);
  usePreciseFixes();

  const isTooFarOut = viewport !== undefined && viewport.zoom < ZONES_MIN_ZOOM;
  const zones = useZonesIn(isTooFarOut ? undefined : viewport?.bbox);
  const area = viewport && snappedToGrid(viewport.bbox);

  function handleTap(at: LatLon) {
    if (!viewport) return;
    const choice = chooseByTap([...zones.streetZones, ...zones.carParks], at, viewport.zoom);
    if (choice.certain) openZoneSheet({ zoneCode: choice.certain.code });
    else setCandidates(choice.candidates);
  }

  function zoomToStreets() {
    if (viewport) map.current?.flyTo({ centre: viewport.centre, zoom: ZOOM.street });
  }

  function locate() {
    location.askAgain();
    showUser();
  }

  return (
    <Stack gap="none" grow>
      <MapView
        ref={map}
        label={t("label")}
        camera={OPENING_CAMERA}
        onViewportChange={onViewportChange}
        onPress={handleTap}
      >
        <ZoneLayers zones={zones.streetZones} />
        <CarParkPins carParks={zones.carParks} onPress={handleTap} />
        {area && <MobilityPins bbox={area} {...mobility} />}
        {area && vehicles && <LiveVehicles bbox={area} />}
        <UserPosition />
      </MapView>

      <FixedText>
        <View style={[styles.controls, { paddingTop: top + space.md }]}>
          <Stack gap="xs" style={styles.cards}>
            <SearchPill />
            <LayerChips />
            <MapNotice
              hasAllZones={zones.isComplete}
              onRetry={zones.retry}
              onZoomIn={isTooFarOut ? zoomToStreets : undefined}
            />
          </Stack>
          <Stack gap="sm" style={styles.foot}>
            <Stack gap="sm" style={[styles.buttons, isCramped && styles.abreast]}>
              <IconButton
                variant="floating"
                icon="information"
                label={t("legend.title")}
                onPress={() => setLegendOpen(true)}
              />
              <IconButton
                variant="floating"
                icon={followsUser ? "navigate" : "navigate-outline"}
                colour={followsUser ? "accent" : "text"}
                label={t("locate")}
                onPress={locate}
              />
            </Stack>
            <CardPile style={styles.cards}>
              {location.obstacle && (
                <LocationBanner cause={location.obstacle} onDismiss={location.dismiss} />
              )}
              <ParkHere onDoubt={setCandidates} />
              <RunningSessionPill />
            </CardPile>
          </Stack>
        </View>
      </FixedText>

      {candidates.length > 0 && (
        <ZoneChoiceSheet candidates={candidates} onClose={() => setCandidates([])} />
      )}
      {isLegendOpen && <LegendSheet onClose={() => setLegendOpen(false)} />}
      <ZoneSheet />
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
    paddingBottom: CREDIT_STRIP_HEIGHT,
    pointerEvents: "box-none",
  },
  foot: { flexShrink: 1, pointerEvents: "box-none" },
  cards: { ...column, maxWidth: 528, pointerEvents: "box-none" },
  buttons: { alignSelf: "flex-end" },
  abreast: { flexDirection: "row" },
});
