export const NOW = new Date("2027-01-11T09:00:00Z");

/**
 * What a mobility feed is built from, with `answers` by address in place of the network. An answer
 * is `{ body, headers }`, and may be changed between reads.
 */
export function scriptedProvider(source, answers) {
  let nowMs = NOW.getTime();
  const requests = [];
  return {
    source,
    idPrefix: "test",
    answers,
    requests,
    clock: { now: () => new Date(nowMs) },
    pass: (seconds) => (nowMs += seconds * 1000),
    feedGateway: {
      async read(request) {
        requests.push(request);
        if (!answers[request.url]) throw new Error(`Can't read ${request.url}`);
        const { body, headers } = answers[request.url];
        const text = typeof body === "string" ? body : JSON.stringify(body);
        return { bytes: Buffer.from(text), headers: new Headers(headers) };
      },
    },
  };
}
