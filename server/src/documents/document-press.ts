import { availableParallelism } from "node:os";
import { HOUR_MS, MINUTE_MS } from "@orloj/common";
import { Piscina } from "piscina";
import type { Logger } from "../config/logger";
import type { Release } from "../config/release";
import type * as Tasks from "./pdf.worker";

const MAX_THREADS = 2;
const TIME_LIMIT_MS = MINUTE_MS;

/** Makes files on worker threads, so that neither a rush nor a large pack holds up a payment. */
export class DocumentPress {
  readonly #pool;

  constructor({ release, logger }: { release: Release; logger: Logger }) {
    // A thread starts at the first task, and an idle one doesn't keep the process alive.
    this.#pool = new Piscina<unknown, Uint8Array>({
      filename: release.pdfWorker.href,
      name: "invoicePdf" satisfies keyof typeof Tasks,
      minThreads: 0,
      maxThreads: Math.min(MAX_THREADS, Math.ceil(availableParallelism() / 2)),
      // Where cores are short, requests go first. Only Linux can tell threads apart.
      niceIncrement: process.platform === "linux" ? 10 : 0,
      idleTimeout: HOUR_MS,
    });
    // Unheard, a thread's failure would end the process, and payments with it.
    this.#pool.on("error", (err: unknown) => logger.error({ err }, "A document thread failed"));
  }

  async make<Name extends keyof typeof Tasks>(
    name: Name,
    input: Parameters<(typeof Tasks)[Name]>[0],
  ): Promise<Buffer> {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const { buffer, byteOffset, byteLength } = await this.#pool.run(input, { name, signal });
    return Buffer.from(buffer, byteOffset, byteLength);
  }

  close(): Promise<void> {
    return this.#pool.destroy();
  }
}
