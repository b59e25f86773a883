import type { LinkDeliveryService } from "../../services/link-delivery.service";
import type { LinkRedemptionService } from "../../services/link-redemption.service";
import { fromClient } from "../middleware/client-address";
import { FileReply, type Handler } from "../route";

interface Dependencies {
  linkDeliveryService: LinkDeliveryService;
  linkRedemptionService: LinkRedemptionService;
}

export class LinkController {
  readonly #delivery;
  readonly #redemption;

  constructor({ linkDeliveryService, linkRedemptionService }: Dependencies) {
    this.#delivery = linkDeliveryService;
    this.#redemption = linkRedemptionService;
  }

  request: Handler<"POST /auth/link"> = async ({ body }, { request }) => {
    await this.#delivery.request({ ...body, ...fromClient(request) });
  };

  handOver: Handler<"GET /auth/link"> = ({ query: { token = "", lang } }) =>
    new FileReply({
      contentType: "text/html",
      content: this.#delivery.handOverPage({ token, locale: lang === "en" ? lang : "cs" }),
    });

  preview: Handler<"POST /auth/link/preview"> = ({ body }) => this.#redemption.preview(body);

  redeem: Handler<"POST /auth/link/redeem"> = ({ body }, { request }) =>
    this.#redemption.redeem({ ...body, ...fromClient(request) });
}
