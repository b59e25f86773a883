import type { Sql } from "../db/database";
import type { JobKind, JobQueue } from "../db/job-queue";
import type { Mail, MailGateway } from "../gateways/mail.gateway";

type Letter = Omit<Mail, "attachments">;

/** Keeps trying for about a week. */
export const MAIL_RETRIES = { timeLimitSec: 60, retries: 30_000, retryDelaySec: 20 };

export const SEND_MAIL: JobKind<Letter> = { name: "send-mail", ...MAIL_RETRIES };

/** Sends mail from a durable job, so a mail server that is down delays mail and nothing else. */
export class MailService {
  readonly #queue;
  readonly #mail;

  constructor({ jobQueue, mailGateway }: { jobQueue: JobQueue; mailGateway: MailGateway }) {
    this.#queue = jobQueue;
    this.#mail = mailGateway;
  }

  enqueue(sql: Sql, letter: Letter): Promise<void> {
    return this.#queue.enqueue(sql, SEND_MAIL, letter);
  }

  sendDue(stopping: AbortSignal): Promise<void> {
    return this.#queue.drain(SEND_MAIL, stopping, (letter) => this.#mail.send(letter));
  }
}
