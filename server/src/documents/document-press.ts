import { availableParallelism } from "node:os";
import { HOUR_MS } from "@orloj/common";
import { Piscina } from "piscina";
import type { Release } from "../config/release";
import type * as Tasks from "./pdf.worker";

const MAX_THREADS = 2;

/** Makes files on worker threads, so that neither a rush nor a large pack holds up a payment. */
export class DocumentPress {
  readonly #pool;

  constructor({ release }: { release: Release }) {
    // A thread starts at the first task, and an idle one doesn't keep the process alive.
    this.#pool = new Piscina<unknown, Uint8Array>({
      filename: release.pdfWorker.href,
      name: "invoicePdf" satisfies keyof typeof Tasks,
      minThreads: 0,
      maxThreads: Math.min(MAX_THREADS, Math.ceil(availableParallelism() / 4)),
      idleTimeout: HOUR_MS,
    });
  }

  async make<Name extends keyof typeof Tasks>(
    name: Name,
    input: Parameters<(typeof Tasks)[Name]>[0],
  ): Promise<Buffer> {
    const { buffer, byteOffset, byteLength } = await this.#pool.run(input, { name });
    return Buffer.from(buffer, byteOffset, byteLength);
  }
}
