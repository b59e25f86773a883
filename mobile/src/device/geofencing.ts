import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync, unregisterTaskAsync } from "expo-task-manager";
import type { Geofences } from "@/lib/geofences";

const TASK = "orloj.arrival";

export const deviceGeofences: Geofences = {
  permission: async () => (await Location.getBackgroundPermissionsAsync()).status,

  async requestPermission() {
    const foreground = await Location.requestForegroundPermissionsAsync();
    if (!foreground.granted) return foreground.status;
    return (await Location.requestBackgroundPermissionsAsync()).status;
  },

  async watch(circles) {
    if (circles.length > 0) {
      const regions = circles.map(({ lat, lon, radiusM }) => ({
        identifier: `${lat},${lon},${radiusM}`,
        latitude: lat,
        longitude: lon,
        radius: radiusM,
      }));
      await Location.startGeofencingAsync(TASK, regions);
    } else if (await isTaskRegisteredAsync(TASK)) {
      // Unlike stopGeofencingAsync, this also works after the permission was withdrawn.
      await unregisterTaskAsync(TASK);
    }
  },

  async locate() {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // With location off, Android would wait for a dialog that the user never asked for.
      mayShowUserSettingsDialog: false,
    });
    return { lat: coords.latitude, lon: coords.longitude };
  },

  onCrossing: (handle) => defineTask(TASK, handle),
};
