import { cardChanges, newCardEntry, newFleetCard } from "../../validators/card.validator";
import { byId } from "../../validators/general.validator";
import type { CardController } from "../controllers/card.controller";
import { route, type Route } from "../route";

export const cardRouter = ({ cardController }: { cardController: CardController }): Route[] => [
  route("GET /cards", {
    summary: "List saved cards, oldest first",
    signedIn: true,
    handle: cardController.list,
  }),
  route("POST /cards", {
    summary: "Save a fleet card by its number and PIN",
    signedIn: true,
    body: newFleetCard,
    status: 201,
    otherStatuses: { 429: "Too many wrong PINs from this account or for this card" },
    handle: cardController.addFleetCard,
  }),
  route("POST /cards/entries", {
    summary: "Get the gateway's page on which to type a bank card",
    signedIn: true,
    body: newCardEntry,
    status: 201,
    handle: cardController.beginEntry,
  }),
  route("POST /cards/entries/:id/finish", {
    summary: "Save the bank card that was typed on the gateway's page",
    signedIn: true,
    params: byId,
    status: 201,
    otherStatuses: { 409: "No card has been typed" },
    handle: cardController.finishEntry,
  }),
  route("PATCH /cards/:id", {
    summary: "Change a card's label, purpose, invoice address or company",
    signedIn: true,
    params: byId,
    body: cardChanges,
    handle: cardController.edit,
  }),
  route("DELETE /cards/:id", {
    summary: "Delete a card",
    signedIn: true,
    params: byId,
    otherStatuses: { 409: "A running session uses it" },
    handle: cardController.remove,
  }),
];
