import { setImmediate as letOthersIn, setTimeout as sleep } from "node:timers/promises";

/**
 * A journey search keeps the event loop for milliseconds on end, while a payment needs some thirty
 * short turns of it, a few of them with every other payment waiting. So heavy work goes one piece at
 * a time, and after each piece, others who are busy get as long again.
 */
export function takingTurns(othersAreBusy: () => boolean) {
  let lastTurn: Promise<unknown> = Promise.resolve();
  let giveWayUntil = 0;

  return <Result>(work: () => Result): Promise<Result> => {
    const turn = lastTurn.then(async () => {
      await letOthersIn();
      while (othersAreBusy() && performance.now() < giveWayUntil) await sleep(1);
      const startedAt = performance.now();
      try {
        return work();
      } finally {
        const endedAt = performance.now();
        giveWayUntil = endedAt + (endedAt - startedAt);
      }
    });
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
}
