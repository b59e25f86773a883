import { pragueDate, type Clock } from "@orloj/common";
import { sellerOf } from "../config/seller.settings";
import type { Settings } from "../config/settings";
import type { Database } from "../db/database";
import type { DocumentPress } from "../documents/document-press";
import { pdfFile, type NamedFile } from "../documents/tax-document";
import { Missing, RuleViolation } from "../error/app.error";
import type { ProofRepository } from "../repositories/proof.repository";
import type { AttemptLimit, AttemptService } from "./attempt.service";

interface Dependencies {
  db: Database;
  clock: Clock;
  settings: Settings;
  proofRepository: ProofRepository;
  documentPress: DocumentPress;
  attemptService: AttemptService;
}

// A proof is rendered at each request, on the threads that everyone's invoices share.
const PROOFS: AttemptLimit = { name: "proof", attempts: 60, windowSec: 60 };

export class ProofService {
  readonly #db;
  readonly #clock;
  readonly #seller;
  readonly #proofs;
  readonly #press;
  readonly #attempts;

  constructor(dependencies: Dependencies) {
    this.#db = dependencies.db;
    this.#clock = dependencies.clock;
    this.#seller = sellerOf(dependencies.settings);
    this.#proofs = dependencies.proofRepository;
    this.#press = dependencies.documentPress;
    this.#attempts = dependencies.attemptService;
  }

  async pdf(session: { userId: string; sessionId: string }): Promise<NamedFile> {
    const parking = await this.#proofs.find(this.#db, session);
    if (!parking) throw new Missing();
    if (parking.state === "pending" || parking.state === "failed") {
      throw new RuleViolation("NOTHING_TO_PROVE");
    }

    await this.#attempts.spend(PROOFS, session.userId);
    const proof = { ...parking, seller: this.#seller, issuedAt: this.#clock.now() };
    const filename = `orloj-${parking.plate}-${pragueDate(parking.startAt)}.pdf`;
    return pdfFile(filename, await this.#press.make("proofPdf", proof));
  }
}
