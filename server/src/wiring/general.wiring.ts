import { HealthController } from "../api/controllers/health.controller";
import { healthRouter } from "../api/routers/health.router";
import { feedsCommand } from "../commands/feeds.command";
import { Database } from "../db/database";
import { JobQueue } from "../db/job-queue";
import { mailJob } from "../jobs/mail.job";
import { Ticker } from "../jobs/ticker";
import { DatasetRepository } from "../repositories/dataset.repository";
import { FeedPollRepository } from "../repositories/feed-poll.repository";
import { AttemptService } from "../services/attempt.service";
import { DatasetService } from "../services/dataset.service";
import { FeedHealthService } from "../services/feed-health.service";
import { MailService, SEND_MAIL } from "../services/mail.service";
import { SpareTimeService } from "../services/spare-time.service";
import { TurnService } from "../services/turn.service";

export const general = {
  classes: {
    db: Database,
    jobQueue: JobQueue,
    ticker: Ticker,
    datasetRepository: DatasetRepository,
    feedPollRepository: FeedPollRepository,
    attemptService: AttemptService,
    datasetService: DatasetService,
    feedHealthService: FeedHealthService,
    mailService: MailService,
    spareTimeService: SpareTimeService,
    turnService: TurnService,
    healthController: HealthController,
  },
  routers: [healthRouter],
  queues: [SEND_MAIL],
  jobs: [mailJob],
  commands: [feedsCommand],
};
