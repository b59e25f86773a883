import type { FeedSource } from "../config/feed.settings";
import { OperatorError } from "../error/operator.error";

/**
 * An address that a feed points to. It is the provider's word and not the operator's, so it gets
 * the feed's key only on the feed's own origin, and leads to a file only from a file.
 */
export function linkedSource(from: FeedSource, link: string): FeedSource {
  const base = new URL(from.url);
  const target = URL.parse(link, from.url);
  if (!target || !["http:", "https:", base.protocol].includes(target.protocol))
    throw new OperatorError("The feed links to something that isn't a web address");
  return target.origin === base.origin ? { ...from, url: target.href } : { url: target.href };
}
