import { byId } from "../../validators/general.validator";
import {
  extendSession,
  idempotencyHeader,
  sessionNote,
  sessionQuery,
  startSession,
} from "../../validators/session.validator";
import type { SessionController } from "../controllers/session.controller";
import { route, type Route } from "../route";

const DECLINED = 'The card was declined: {"status": "failed", "reason"}';
const PURCHASE_STATUSES = {
  202: "The payment is undecided: poll the session",
  402: DECLINED,
  422: "The key was used for a different request",
  429: "Too many of the account's payments were declined in the last hour",
};

export const sessionRouter = ({
  sessionController,
}: {
  sessionController: SessionController;
}): Route[] => [
  route("POST /sessions", {
    summary: "Pay for parking. The Idempotency-Key becomes the session's id",
    signedIn: true,
    headers: idempotencyHeader,
    body: startSession,
    status: 201,
    otherStatuses: { ...PURCHASE_STATUSES, 409: "Already parked, free now, or the price changed" },
    handle: sessionController.start,
  }),
  route("GET /sessions", {
    summary: "List sessions, newest first",
    signedIn: true,
    query: sessionQuery,
    handle: sessionController.list,
  }),
  route("GET /sessions/:id", {
    summary: "Read a session, or find out what became of a start",
    signedIn: true,
    params: byId,
    otherStatuses: { 402: DECLINED },
    handle: sessionController.get,
  }),
  route("POST /sessions/:id/extend", {
    summary: "Buy more time",
    signedIn: true,
    params: byId,
    headers: idempotencyHeader,
    body: extendSession,
    otherStatuses: { ...PURCHASE_STATUSES, 409: "Over, being paid, or the end or price changed" },
    handle: sessionController.extend,
  }),
  route("POST /sessions/:id/end", {
    summary: "End a session and refund its unused time",
    signedIn: true,
    params: byId,
    otherStatuses: { 402: DECLINED, 409: "A payment for it is undecided" },
    handle: sessionController.end,
  }),
  route("PATCH /sessions/:id", {
    summary: "Write a note on a session",
    signedIn: true,
    params: byId,
    body: sessionNote,
    handle: sessionController.setNote,
  }),
];
