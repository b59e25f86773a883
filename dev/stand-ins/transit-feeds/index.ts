import { SECOND_MS } from "@orloj/common";
import bindings, { type transit_realtime as Wire } from "gtfs-realtime-bindings";
import type { Cradle } from "../../../server/src/container";
import { EMPTY_TIMETABLE } from "../../../server/src/transit/timetable";
import type { StandInContext, StandInSettings } from "../stand-in";
import { serviceAlerts } from "./alerts";
import { tripUpdates, vehiclePositions } from "./entities";

const FEEDS = [
  { name: "positions", setting: "VEHICLE_POSITIONS_FEED", simulate: vehiclePositions },
  { name: "updates", setting: "TRIP_UPDATES_FEED", simulate: tripUpdates },
  { name: "alerts", setting: "SERVICE_ALERTS_FEED", simulate: serviceAlerts },
] as const;

/** Entities to serve in place of the simulation. A feed that is left out is empty. */
type Script = Partial<Record<(typeof FEEDS)[number]["name"], Wire.IFeedEntity[]>> & {
  /** Freezes the feeds' own timestamp. */
  madeAt?: Date;
};

/** Serves GTFS-Realtime for whatever timetable the server holds, by the movable clock. */
export function startTransitFeeds({ app, url, clock, switches }: StandInContext) {
  const settings: StandInSettings = {};
  let server: Cradle | undefined;
  let script: Script | undefined;

  for (const { name, setting, simulate } of FEEDS) {
    const path = `/transit/${name}.pb`;
    settings[setting] = url + path;
    app.get(path, (_request, response) => {
      if (switches.feedsDown) return response.sendStatus(503);
      const timestamp = Math.floor((script?.madeAt ?? clock.now()).getTime() / SECOND_MS);
      const timetable = server?.timetableService.current ?? EMPTY_TIMETABLE;
      const message = bindings.transit_realtime.FeedMessage.encode({
        header: { gtfsRealtimeVersion: "2.0", timestamp },
        entity: script ? script[name] : simulate(timetable, timestamp * SECOND_MS),
      });
      return response.type("application/x-protobuf").end(message.finish());
    });
  }

  return {
    settings,
    follow(followed: Cradle): void {
      server = followed;
    },
    /** Serves the script, or without one the simulation, and has the server read it at once. */
    async publish(next?: Script): Promise<void> {
      script = next;
      await Promise.all([
        server?.liveVehicleService.poll(),
        server?.tripUpdateService.poll(),
        server?.serviceAlertService.poll(),
      ]);
    },
  };
}
