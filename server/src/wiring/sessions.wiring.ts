import { SessionController } from "../api/controllers/session.controller";
import { sessionRouter } from "../api/routers/session.router";
import {
  paymentsCommand,
  retryCorrectionCommand,
  retryRefundCommand,
} from "../commands/payments.command";
import { sessionJob } from "../jobs/session.job";
import { PaymentReviewRepository } from "../repositories/payment-review.repository";
import { PaymentRepository } from "../repositories/payment.repository";
import { SessionRepository } from "../repositories/session.repository";
import { PaymentReviewService } from "../services/payment-review.service";
import { PurchaseService } from "../services/purchase.service";
import { SessionAdvanceService } from "../services/session-advance.service";
import { SessionChangeService } from "../services/session-change.service";
import { SessionService } from "../services/session.service";

export const sessions = {
  classes: {
    sessionRepository: SessionRepository,
    paymentRepository: PaymentRepository,
    paymentReviewRepository: PaymentReviewRepository,
    sessionChangeService: SessionChangeService,
    sessionAdvanceService: SessionAdvanceService,
    sessionService: SessionService,
    purchaseService: PurchaseService,
    paymentReviewService: PaymentReviewService,
    sessionController: SessionController,
  },
  routers: [sessionRouter],
  jobs: [sessionJob],
  commands: [paymentsCommand, retryRefundCommand, retryCorrectionCommand],
};
