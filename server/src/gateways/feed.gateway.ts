import { createReadStream, createWriteStream } from "node:fs";
import { buffer } from "node:stream/consumers";
import { pipeline } from "node:stream/promises";
import type { FeedSource } from "../config/feed.settings";
import { messageOf, OperatorError } from "../error/operator.error";

export interface FeedLimits {
  maxBytes: number;
  timeoutMs: number;
}

export interface FeedGateway {
  read(source: FeedSource, limits: FeedLimits): Promise<{ bytes: Buffer; headers: Headers }>;
  download(source: FeedSource, limits: FeedLimits, path: string): Promise<void>;
}

/** Names a feed in messages and logs, leaving out the query, which may hold a key. */
export const feedName = ({ url }: FeedSource): string => url.replace(/[?#].*/, "");

type Chunks = AsyncIterable<Uint8Array>;

/** Fetches `http:`, `https:` and `file:` addresses. */
export class UrlFeedGateway implements FeedGateway {
  read(source: FeedSource, limits: FeedLimits): Promise<{ bytes: Buffer; headers: Headers }> {
    return this.#consume(source, limits, async (chunks, headers) => ({
      bytes: await buffer(chunks),
      headers,
    }));
  }

  download(source: FeedSource, limits: FeedLimits, path: string): Promise<void> {
    return this.#consume(source, limits, (chunks) => pipeline(chunks, createWriteStream(path)));
  }

  async #consume<Result>(
    source: FeedSource,
    { maxBytes, timeoutMs }: FeedLimits,
    take: (chunks: Chunks, headers: Headers) => Promise<Result>,
  ): Promise<Result> {
    try {
      const url = new URL(source.url);
      if (url.protocol === "file:") {
        return await take(capped(createReadStream(url), maxBytes), new Headers());
      }
      const signal = AbortSignal.timeout(timeoutMs);
      // A redirect would carry the feed's key to wherever it points.
      const redirect = source.headers ? "error" : "follow";
      const response = await fetch(url, { headers: source.headers, redirect, signal });
      if (!response.ok || !response.body) {
        await response.body?.cancel();
        throw new Error(`it answered ${response.status}`);
      }
      return await take(capped(response.body, maxBytes), response.headers);
    } catch (error) {
      const reason = messageOf(error instanceof Error ? (error.cause ?? error) : error);
      throw new OperatorError(`Can't read ${feedName(source)}: ${reason}`);
    }
  }
}

async function* capped(chunks: Chunks, maxBytes: number): Chunks {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > maxBytes) throw new Error(`it is over the limit of ${maxBytes / 1e6} MB`);
    yield chunk;
  }
}
