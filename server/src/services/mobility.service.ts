import {
  currentSharedVehicles,
  SECOND_MS,
  withCurrentCounts,
  type AreaQuery,
  type Bbox,
  type Charger,
  type Clock,
  type LatLon,
  type SharedVehicle,
} from "@orloj/common";
import type { FeedSettings } from "../config/feed.settings";
import { GbfsFeed } from "../feeds/gbfs/gbfs-feed";
import { isOver, type MobilityFeed, type Pause } from "../feeds/mobility-feed";
import { OcpiFeed } from "../feeds/ocpi/ocpi-feed";
import { feedName, type FeedGateway } from "../gateways/feed.gateway";
import { inArea } from "../search/in-area";
import type { FeedHealthService } from "./feed-health.service";

const RETRY_AFTER_MS = 15 * SECOND_MS;

interface Dependencies {
  settings: FeedSettings;
  clock: Clock;
  feedGateway: FeedGateway;
  feedHealthService: FeedHealthService;
}

interface Provider {
  name: string;
  refreshIfDue: (stopping: AbortSignal) => Promise<void>;
}

// `flatMap` would copy the places one by one, which takes longer than finding them.
const within = <Place extends LatLon>(feeds: MobilityFeed<Place>[], bbox?: Bbox): Place[] =>
  Array<Place>().concat(...feeds.map(({ places }) => inArea(places, bbox)));

/** Shared bikes, cars and chargers. Answers come from memory, so none waits for a provider. */
export class MobilityService {
  readonly #clock;
  readonly #health;
  readonly #systems;
  readonly #chargerLists;

  constructor({ settings, clock, feedGateway, feedHealthService }: Dependencies) {
    this.#clock = clock;
    this.#health = feedHealthService;
    this.#systems = settings.GBFS_FEEDS.map(
      (source, index) => new GbfsFeed({ source, idPrefix: `gbfs${index + 1}`, feedGateway, clock }),
    );
    this.#chargerLists = settings.OCPI_FEEDS.map(
      (source, index) => new OcpiFeed({ source, idPrefix: `ocpi${index + 1}`, feedGateway, clock }),
    );
  }

  sharedVehicles({ bbox }: AreaQuery): SharedVehicle[] {
    return currentSharedVehicles(within(this.#systems, bbox), this.#clock.now().getTime());
  }

  chargers({ bbox }: AreaQuery): Charger[] {
    return withCurrentCounts(within(this.#chargerLists, bbox), this.#clock.now().getTime());
  }

  providers(): Provider[] {
    return [
      ...this.#systems.map((feed) => this.#provider("GBFS", feed)),
      ...this.#chargerLists.map((feed) => this.#provider("OCPI", feed)),
    ];
  }

  #provider(format: string, feed: MobilityFeed<LatLon>): Provider {
    const name = `${format} ${feedName(feed.source)}`;
    let afterFailure: Pause | undefined;
    return {
      name,
      refreshIfDue: async (stopping) => {
        if (!feed.isDue() || !isOver(afterFailure, this.#clock)) return;
        const sinceMs = this.#clock.now().getTime();
        afterFailure = { sinceMs, lengthMs: RETRY_AFTER_MS };
        await this.#health.track(name, () => feed.refresh(stopping));
        afterFailure = undefined;
      },
    };
  }
}
