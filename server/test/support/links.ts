import { setTimeout as sleep } from "node:timers/promises";

const LINK = /http\S+token=(\w+)/;

/** Runs `ask`, and returns the link that it brings to the mailbox. */
export async function linkMailedTo(backend, email, ask) {
  const seen = backend.mail.length;
  await ask();
  for (;;) {
    await backend.server.cradle.linkDeliveryService.sendDue(new AbortController().signal);
    const letter = backend.mail.slice(seen).find(({ to, text }) => to === email && LINK.test(text));
    if (letter) {
      const [url, token] = LINK.exec(letter.text);
      return { ...letter, url, token };
    }
    await sleep(25);
  }
}

export const requestLink = (backend, request) =>
  linkMailedTo(backend, request.email, () => backend.guest.post("/auth/link", request));
