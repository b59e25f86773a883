import type { Settings } from "../config/settings";
import { UrlFeedGateway, type FeedGateway } from "./feed.gateway";
import { SmtpMailGateway, type MailGateway } from "./mail.gateway";
import { HttpPaymentGateway, type PaymentGateway } from "./payment.gateway";
import { HttpRegistryGateway, type RegistryGateway } from "./registry.gateway";

export interface Gateways {
  feedGateway: FeedGateway;
  mailGateway: MailGateway;
  paymentGateway: PaymentGateway;
  registryGateway: RegistryGateway;
}

export const createGateways = (settings: Settings): Gateways => ({
  feedGateway: new UrlFeedGateway(),
  mailGateway: new SmtpMailGateway(settings),
  paymentGateway: new HttpPaymentGateway(settings),
  registryGateway: new HttpRegistryGateway(settings),
});
