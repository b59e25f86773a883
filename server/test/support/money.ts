import { onTestFinished, vi } from "vitest";

/** Ways to look at the stand-ins' books, and to script what the gateway and the registry do. */
export function moneyTools(backend) {
  const { cradle } = backend.server;

  function spyOn(client, method) {
    const spy = vi.spyOn(cradle[client], method);
    onTestFinished(() => spy.mockRestore());
    return spy;
  }

  /** Replaces the next call that mentions `id`. Sweeps of other tests' sessions pass through. */
  function intercept(client, method, id, replacement) {
    const real = Object.getPrototypeOf(cradle[client])[method].bind(cradle[client]);
    let isSpent = false;
    spyOn(client, method).mockImplementation((request) => {
      if (isSpent || !JSON.stringify(request).includes(id)) return real(request);
      isSpent = true;
      return replacement(() => real(request));
    });
  }

  return {
    spyOn,
    intercept,

    /** What really moved on a driver's cards, oldest first, with refunds negative. */
    async moved(driver) {
      const own = await backend.db.rows("select id from payments where user_id = $1", [driver.id]);
      return backend
        .ledger()
        .movements.filter(({ key }) => own.some(({ id }) => id === key))
        .map(({ type, amountMinor }) => (type === "refund" ? -amountMinor : amountMinor));
    },

    registration: ({ id }) =>
      backend.ledger().registrations.find(({ sessionId }) => sessionId === id),

    /** Cuts a retry pause short and sweeps, then reads the session without moving it on. */
    async swept({ id, userId }) {
      const now = backend.clock.now();
      await backend.db.run(
        "update parking_sessions set due_at = $2 where id = $1 and due_at <= $2::timestamptz + '30 s'",
        [id, now],
      );
      await cradle.sessionAdvanceService.sweep(new AbortController().signal);
      return cradle.sessionService.read({ userId, sessionId: id });
    },

    mailTo: ({ email }, subject) =>
      backend.mail.filter((mail) => mail.to === email && mail.subject === subject),
  };
}
