import type { Instant, Locale } from "@orloj/common";
import express, { Router } from "express";
import type { RegistryAnswer } from "../../../server/src/parking/answers";
import { KeptMap } from "../kept-map";
import type { StandInContext } from "../stand-in";
import { requireKey } from "./require-key";
import { WORDING } from "./wording";

export interface Registration {
  sessionId: string;
  plate: string;
  zoneCode: string;
  from: Instant;
  until: Instant;
}

interface Put extends Omit<Registration, "sessionId" | "until"> {
  revision: number;
  until: Instant | null;
  locale: Locale;
}

interface File {
  newestRevision: number;
  held?: Registration;
  answers: Partial<Record<number, RegistryAnswer>>;
}

export async function openRegistry({ sql, switches }: StandInContext) {
  const files = await KeptMap.open<File>(sql, "registrations");

  async function put(sessionId: string, request: Put): Promise<RegistryAnswer> {
    const { revision, plate, zoneCode, from, until, locale } = request;
    const file = files.get(sessionId) ?? { newestRevision: 0, answers: {} };
    const known = file.answers[revision];
    if (known) return known;

    // A city has no reason to refuse time that is handed back.
    const asksForMore = until !== null && until > (file.held?.until ?? "");
    const answer: RegistryAnswer =
      switches.registryRefuses && asksForMore
        ? { status: "refused", reason: WORDING[locale].plateRefused }
        : { status: "accepted", reference: `REG-${sessionId.slice(-10).toUpperCase()}` };
    const wanted = until === null ? undefined : { sessionId, plate, zoneCode, from, until };
    await files.set(sessionId, {
      newestRevision: Math.max(revision, file.newestRevision),
      held: answer.status === "accepted" && revision > file.newestRevision ? wanted : file.held,
      answers: { ...file.answers, [revision]: answer },
    });
    return answer;
  }

  const api = Router().use(requireKey, express.json());
  api.put("/registrations/:sessionId", async ({ params, body }, response) => {
    if (switches.registryDown) response.sendStatus(503);
    else response.json(await put(params.sessionId, body as Put));
  });

  return { api, held: () => files.values().flatMap(({ held }) => held ?? []) };
}
