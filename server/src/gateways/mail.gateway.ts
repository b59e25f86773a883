import { createTransport } from "nodemailer";
import type { Settings } from "../config/settings";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; contentType: string; content: Buffer }[];
}

export interface MailGateway {
  send(mail: Mail): Promise<void>;
}

export class SmtpMailGateway implements MailGateway {
  readonly #transport;

  constructor({ SMTP_URL, MAIL_FROM }: Settings) {
    this.#transport = createTransport(
      { url: SMTP_URL, connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 },
      { from: MAIL_FROM },
    );
  }

  async send({ to, ...mail }: Mail): Promise<void> {
    // As an object the address is one recipient, whatever characters it holds.
    await this.#transport.sendMail({ ...mail, to: { name: "", address: to } });
  }
}
