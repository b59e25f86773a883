import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { expect, onTestFinished, test } from "vitest";
import { FinalFailure } from "../../src/error/final.error";
import { SmtpMailGateway } from "../../src/gateways/mail.gateway";

test.each([
  [550, "5.1.1 No such user", "given up"],
  [552, "5.3.4 Message too big", "given up"],
  [552, "5.2.2 Mailbox full", "tried again"],
  [554, "5.7.1 Relay access denied", "tried again"],
])("mail that gets %i %s is %s", async (responseCode, text, fate) => {
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(Object.assign(new Error(text), { responseCode })),
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  const gateway = new SmtpMailGateway({ SMTP_URL, MAIL_FROM: "orloj@example.test" });
  onTestFinished(() => {
    gateway.close();
    smtp.close();
  });

  const failure = await gateway.send({ to: "acc@example.test", text: "." }).catch((error) => error);

  expect((failure.cause ?? failure).responseCode).toBe(responseCode);
  expect(failure instanceof FinalFailure ? "given up" : "tried again").toBe(fate);
});
