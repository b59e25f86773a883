import type { Settings } from "../config/settings";
import { UrlFeedGateway, type FeedGateway } from "./feed.gateway";
import { SmtpMailGateway, type MailGateway } from "./mail.gateway";

export interface Gateways {
  feedGateway: FeedGateway;
  mailGateway: MailGateway;
}

export const createGateways = (settings: Settings): Gateways => ({
  feedGateway: new UrlFeedGateway(),
  mailGateway: new SmtpMailGateway(settings),
});
