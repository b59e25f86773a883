import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import type { StandInContext, StandInSettings } from "./stand-in";

export interface ReceivedMail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { filename?: string; contentType: string; content: Buffer }[];
}

export interface Mailbox {
  settings: StandInSettings;
  /** Oldest first. */
  mail: ReceivedMail[];
  close: () => Promise<void>;
}

/** A real SMTP listener that keeps what it receives. */
export async function startMailbox({ app, switches }: StandInContext): Promise<Mailbox> {
  const mail: ReceivedMail[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    onMailFrom: (_address, _session, done) =>
      done(
        switches.mailDown ? Object.assign(new Error("Mail is down"), { responseCode: 451 }) : null,
      ),
    onData: (stream, { envelope }, done) => {
      simpleParser(stream).then(({ subject = "", text = "", html, attachments }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(", ");
        mail.push({ to, subject, text, html: typeof html === "string" ? html : "", attachments });
        done();
      }, done);
    },
  });
  // A server that is killed mid-message resets its connection, which is no fault of the mailbox.
  smtp.on("error", () => undefined);
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");

  app.get("/mail", (_request, response) => {
    response.json(mail.map(({ to, subject, text }) => ({ to, subject, text })));
  });
  app.get("/mail/:index", (request, response, next) => {
    const letter = mail[Number(request.params.index)];
    if (!letter) return next();
    response.type(letter.html ? "html" : "text").send(letter.html || letter.text);
  });
  app.get("/mail/:index/attachments/:attachment", ({ params }, response, next) => {
    const attachment = mail[Number(params.index)]?.attachments[Number(params.attachment)];
    if (!attachment) return next();
    response.type(attachment.contentType).send(attachment.content);
  });

  return {
    settings: { SMTP_URL: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}` },
    mail,
    close: () => new Promise((resolve) => smtp.close(() => resolve())),
  };
}
