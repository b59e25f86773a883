import { createTransport } from "nodemailer";
import type { Settings } from "../config/settings";
import { FinalFailure } from "../error/final.error";
import { messageOf } from "../error/operator.error";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
  close(): void;
}

// RFC 3463's codes for a bad recipient and for too large a message. Other refusals, such as
// "relay denied", can be mended.
const UNDELIVERABLE = /\b5\d\d[ -]5\.(1\.[1236]|2\.3|3\.4)\b/;

export class SmtpMailGateway implements MailGateway {
  readonly #transport;

  constructor({ SMTP_URL, MAIL_FROM }: Settings) {
    this.#transport = createTransport(
      {
        url: SMTP_URL,
        pool: true,
        connectionTimeout: 10_000,
        greetingTimeout: 10_000,
        socketTimeout: 20_000,
      },
      { from: MAIL_FROM },
    );
  }

  async send({ to, ...mail }: Mail): Promise<void> {
    // As an object the address is one recipient, whatever characters it holds.
    await this.#transport
      .sendMail({ ...mail, to: { name: "", address: to } })
      .catch((cause: unknown) => {
        throw UNDELIVERABLE.test(messageOf(cause))
          ? new FinalFailure("The mail can't be delivered", { cause })
          : cause;
      });
  }

  close(): void {
    this.#transport.close();
  }
}
