import Joi from "joi";

export interface FeedSource {
  url: string;
  headers?: Record<string, string>;
}

export interface FeedSettings {
  TIMETABLE_FEED?: FeedSource;
  VEHICLE_POSITIONS_FEED?: FeedSource;
  TRIP_UPDATES_FEED?: FeedSource;
  SERVICE_ALERTS_FEED?: FeedSource;
  GBFS_FEEDS: FeedSource[];
  OCPI_FEEDS: FeedSource[];
}

const FEED_SOURCE = /^((?:https?|file):[^\s|]+)(?:\s*\|\s*([\w-]+):\s*(.+))?$/;

/** Reads `address` or `address | Header: value`. */
export function parseFeedSource(text: string): FeedSource | undefined {
  const [, url, header, value] = FEED_SOURCE.exec(text.trim()) ?? [];
  if (!url || !URL.canParse(url)) return undefined;
  return header && value ? { url, headers: { [header]: value } } : { url };
}

const malformed = { custom: "{#label} must be an address, optionally followed by | Header: value" };

const feed = Joi.string().custom(
  (text: string, helpers) => parseFeedSource(text) ?? helpers.message(malformed),
);

const feeds = Joi.string()
  .custom((text: string, helpers) => {
    const sources = text.split(/,\s*(?=https?:|file:)/).map(parseFeedSource);
    return sources.includes(undefined) ? helpers.message(malformed) : sources;
  })
  .default([]);

export const feedSettings: Record<keyof FeedSettings, Joi.Schema> = {
  TIMETABLE_FEED: feed,
  VEHICLE_POSITIONS_FEED: feed,
  TRIP_UPDATES_FEED: feed,
  SERVICE_ALERTS_FEED: feed,
  GBFS_FEEDS: feeds,
  OCPI_FEEDS: feeds,
};
