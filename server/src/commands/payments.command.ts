import { formatMoney } from "@orloj/common";
import { OperatorError } from "../error/operator.error";
import { isAnonymised, type SessionRecord } from "../parking/session-record";
import { paidUntil } from "../parking/steps";
import {
  STUCK_AFTER_MIN,
  type PaymentReview,
  type PaymentReviewService,
} from "../services/payment-review.service";
import type { Command } from "./command";

interface Dependencies {
  paymentReviewService: PaymentReviewService;
}

const SECTIONS: [keyof PaymentReview, string][] = [
  ["stuckPayments", `Payments unanswered by the gateway for over ${STUCK_AFTER_MIN} minutes`],
  ["failedRefunds", "Refunds refused by the gateway (use retry-refund)"],
  [
    "stuckCorrections",
    `Corrections unanswered by the registry for over ${STUCK_AFTER_MIN} minutes`,
  ],
  ["refusedCorrections", "Corrections refused by the registry (use retry-correction)"],
];

const STILL_TRYING = "No answer yet. The server will keep trying.";

function describe(trouble: PaymentReview[keyof PaymentReview][number]): string {
  const subject =
    "paymentId" in trouble
      ? `${trouble.type} ${trouble.paymentId} of ${formatMoney(trouble.amountMinor, "en")}`
      : `zone ${trouble.zoneCode}`;
  const line = `${subject}, session ${trouble.sessionId}, since ${trouble.since.toISOString()}`;
  return trouble.reason ? `${line}: ${trouble.reason}` : line;
}

export const paymentsCommand = ({ paymentReviewService }: Dependencies): Command => ({
  name: "payments",
  takes: [],
  summary: "List stuck payments, failed refunds and refused corrections",
  async run(_args, report) {
    const review = await paymentReviewService.review();
    const sections = SECTIONS.filter(([name]) => review[name].length > 0);
    if (sections.length === 0) report("No payment needs attention.");
    for (const [name, heading] of sections) {
      report(`${heading}: ${review[name].length}`);
      for (const trouble of review[name]) report(`  ${describe(trouble)}`);
    }
  },
});

export const retryRefundCommand = ({ paymentReviewService }: Dependencies): Command => ({
  name: "retry-refund",
  takes: ["<refund id>"],
  summary: "Issue a refused refund again",
  async run([refundId = ""], report) {
    const refund = await paymentReviewService.retryRefund({ refundId });
    if (refund?.status === "failed") {
      throw new OperatorError(`Refused again, now as ${refund.id}: ${refund.failureReason ?? ""}`);
    }
    report(
      refund?.status === "succeeded"
        ? `Refunded ${formatMoney(refund.amountMinor, "en")}.`
        : STILL_TRYING,
    );
  },
});

function correctByHand(session: SessionRecord): string {
  const until = paidUntil(session);
  const change = until ? `end this session at ${until.toISOString()}` : "withdraw this session";
  return `Not sent, and no longer listed: the account was deleted with its plate. Ask the registry to ${change}.`;
}

export const retryCorrectionCommand = ({ paymentReviewService }: Dependencies): Command => ({
  name: "retry-correction",
  takes: ["<session id>"],
  summary: "Send the registry a refused correction again",
  async run([sessionId = ""], report) {
    const session = await paymentReviewService.retryCorrection({ sessionId });
    if (!session || session.registryAnswered < session.registryWanted) return report(STILL_TRYING);
    if (session.registryRefusal !== null) {
      throw new OperatorError(`Refused again: ${session.registryRefusal}`);
    }
    report(
      isAnonymised(session) ? correctByHand(session) : "The registry accepted the correction.",
    );
  },
});
