import type { ExpoConfig } from "expo/config";

const APP_ID = "cz.orloj.app";

const permissionTexts = {
  en: {
    NSCameraUsageDescription: "Orloj uses the camera to take a photo of your car.",
    NSPhotoLibraryUsageDescription: "Orloj lets you choose a photo of your car.",
    NSLocationWhenInUseUsageDescription:
      "Orloj uses your location to find the parking zone you are in and the stops nearby.",
    NSLocationAlwaysAndWhenInUseUsageDescription:
      "Orloj can remind you to pay when you arrive in a paid zone, even when the app is closed.",
  },
  cs: {
    NSCameraUsageDescription: "Orloj použije fotoaparát k vyfocení vašeho auta.",
    NSPhotoLibraryUsageDescription: "Orloj vám umožní vybrat fotku vašeho auta.",
    NSLocationWhenInUseUsageDescription:
      "Orloj podle polohy najde parkovací zónu, ve které stojíte, a zastávky v okolí.",
    NSLocationAlwaysAndWhenInUseUsageDescription:
      "Orloj vám po příjezdu do placené zóny připomene platbu, i když je aplikace zavřená.",
  },
};
const { en } = permissionTexts;

export default {
  name: "Orloj",
  slug: "orloj",
  scheme: "orloj",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: en }, cs: { ios: permissionTexts.cs } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
    // Lets the expiry warning through a Focus mode.
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    // The cache holds plates, parking history and where the car stands.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: "#0f1011",
    },
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  plugins: [
    "@rnmapbox/maps",
    "@sentry/react-native",
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-image",
    "expo-web-browser",
    ["expo-localization", { supportedLocales: ["cs", "en"] }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: "#5e6ad2" }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-light.png",
        imageWidth: 120,
        backgroundColor: "#ffffff",
        dark: { image: "./assets/splash-dark.png", backgroundColor: "#010102" },
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: en.NSCameraUsageDescription,
        photosPermission: en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
  ],
} satisfies ExpoConfig;
