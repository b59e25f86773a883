import {
  linkAddress,
  linkRedemption,
  linkRequest,
  openedLink,
} from "../../validators/account.validator";
import type { LinkController } from "../controllers/link.controller";
import { route, type Route } from "../route";

export const linkRouter = ({ linkController }: { linkController: LinkController }): Route[] => [
  route("POST /auth/link", {
    summary: "Mail a link that signs in or resets the password, whether or not the account exists",
    status: 202,
    otherStatuses: { 429: "Too many links were asked for" },
    body: linkRequest,
    handle: linkController.request,
  }),
  route("GET /auth/link", {
    summary: "Show the web page that hands a mailed link over to the app. It spends nothing",
    query: linkAddress,
    handle: linkController.handOver,
  }),
  route("POST /auth/link/preview", {
    summary: "Tell what a link would do. It spends nothing",
    body: openedLink,
    handle: linkController.preview,
  }),
  route("POST /auth/link/redeem", {
    summary: "Spend a link and sign in, creating the account if there is none",
    otherStatuses: { 409: "The address is unproven: send `password` or `withoutPassword`" },
    body: linkRedemption,
    handle: linkController.redeem,
  }),
];
