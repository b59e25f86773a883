import { once } from "node:events";
import express from "express";
import { expect, test } from "vitest";
import { createHttpServer } from "../../src/api/http-server";
import { sendAnswer } from "../../src/api/send-answer";
import { backendForFile } from "../support/backend-for-file";

const backend = await backendForFile();

const postRaw = (body, type = "application/json") =>
  fetch(`${backend.url}/api/v1/auth/register`, {
    method: "POST",
    headers: { "Content-Type": type },
    body,
  });

test("reports readiness with the server's own time", async () => {
  await backend.clock.moveTo(new Date("2031-05-05T12:00:00Z"));
  const { status, headers } = await backend.guest.get("/health/ready");
  expect(status).toBe(200);
  expect(new Date(Number(headers.get("X-Server-Time"))).toISOString()).toMatch(/^2031-05-05/);
});

test("answers an unknown path with an error code", async () => {
  const { status, body } = await backend.guest.get("/nowhere");
  expect([status, body.status, body.code]).toEqual([404, "error", "NOT_FOUND"]);
});

test("refuses malformed JSON without echoing it", async () => {
  const response = await postRaw('{"password": hunter2');
  expect(response.status).toBe(400);
  expect(await response.text()).not.toContain("hunter2");
});

test("reads a body as JSON whatever type it is sent as, rather than drop it", async () => {
  const account = JSON.stringify({ email: "curl@example.test", password: "long enough" });
  expect((await postRaw(account, "application/x-www-form-urlencoded")).status).toBe(201);
});

test("refuses a body over the size limit", async () => {
  const response = await postRaw(JSON.stringify({ email: "x".repeat(20_000) }));
  expect([response.status, (await response.json()).code]).toEqual([413, "TOO_LARGE"]);
});

test.each([
  ["gzip, deflate, br", "br"],
  ["gzip", "gzip"],
  ["br;q=0, gzip", "gzip"],
  ["identity", null],
])("a client that accepts %s gets a long answer as %s", async (accepted, encoding) => {
  const { headers, body } = await backend.guest.get("/lines", { "Accept-Encoding": accepted });
  expect(headers.get("Content-Encoding")).toBe(encoding);
  expect(headers.get("Vary")).toContain("Accept-Encoding");
  expect(body).toEqual(backend.server.cradle.lineService.list());
});

test("an answer of megabytes arrives whole from the production HTTP server", async ({
  onTestFinished,
}) => {
  const names = Array.from({ length: 200_000 }, (_, number) => `Žižkov ${number}`);
  const app = express().get("/", (_request, response) => sendAnswer(response, names));
  const server = createHttpServer(app).listen(0, "127.0.0.1");
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, "listening");

  const response = await fetch(`http://127.0.0.1:${server.address().port}`);
  expect(response.headers.has("Content-Encoding")).toBe(true);
  expect(await response.text()).toBe(JSON.stringify(names));
});

test("documents every route", async () => {
  const { paths } = await (await fetch(`${backend.url}/api-docs/openapi.json`)).json();
  const documented = Object.values(paths).flatMap(Object.keys);
  expect(documented).toHaveLength(backend.server.routes.length);
  const { schema } = paths["/health/ready"].get.responses[200].content["application/json"];
  expect(schema.required).toEqual(["status"]);
});
