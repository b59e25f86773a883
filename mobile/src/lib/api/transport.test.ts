import { afterEach, expect, test, vi } from "vitest";
import { Unreachable } from "./errors";
import { createTransport } from "./transport";

const PDF = "%PDF-1.7 an invoice %%EOF";

function download(received) {
  const headers = { "Content-Type": "application/pdf", "Content-Length": String(PDF.length) };
  vi.stubGlobal("fetch", async () => new Response(received, { headers }));
  const transport = createTransport("https://orloj.example", { startReading: () => vi.fn() });
  return transport("GET /invoices/:id/pdf", { params: { id: "invoice" } });
}

afterEach(() => void vi.unstubAllGlobals());

test("a file counts only when all of it has come", async () => {
  expect((await download(PDF)).bytes).toEqual(new TextEncoder().encode(PDF));
  await expect(download(PDF.slice(0, 10))).rejects.toBeInstanceOf(Unreachable);
});
