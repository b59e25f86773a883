import type { Clock } from "@orloj/common";
import type { FlashListProps } from "@shopify/flash-list";
import type { ComponentType, ReactNode } from "react";
import type { Geofences } from "./geofences";
import type { MapEngine } from "./map/map-engine";
import type { PushGateway } from "./push-gateway";

export interface SecretStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface DownloadedFile {
  filename: string;
  contentType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Files {
  /** Hands the file to the system, to be shown, saved or sent on. */
  share(file: DownloadedFile): Promise<void>;
  /** Removes the copies that sharing left on the phone. */
  forgetAll(): void;
}

/** Shown for as long as it is mounted. It reads and writes Prague's time. */
export interface DateTimePickerProps {
  title: string;
  mode: "date" | "time";
  value: Date;
  onPick: (value: Date) => void;
  onDismiss: () => void;
}

/** All that the app needs from the device it runs on. An entry point hands these to `<App>`. */
export interface Services {
  serverUrl: string;
  deviceClock: Clock;
  secrets: SecretStore;
  files: Files;
  map: MapEngine;
  push: PushGateway;
  geofences: Geofences;
  /** Opens the system's page for this app's permissions. */
  openSettings: () => void;
  /** Only on a system that delays alerts until the user allows them to be exact. */
  openAlarmSettings?: () => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  RecyclingList: <Item>(props: FlashListProps<Item>) => ReactNode;
  reportError: (error: unknown) => void;
}
