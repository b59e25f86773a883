import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import { codeOf, OperatorError } from "../server/src/error/operator.error";

export interface Listener {
  url: string;
  close: () => Promise<void>;
}

/** Listens on loopback, or on every interface when a phone has to reach us at `lanAddress`. */
export async function listen(
  app: RequestListener,
  port = 0,
  lanAddress?: string,
): Promise<Listener> {
  const server = createServer(app).listen(port, lanAddress ? "0.0.0.0" : "127.0.0.1");
  server.keepAliveTimeout = 65_000;
  await once(server, "listening").catch((error: unknown) => {
    if (codeOf(error) !== "EADDRINUSE") throw error;
    throw new OperatorError(`Port ${port} is taken. Stop what uses it, or set PORT.`);
  });
  return {
    url: `http://${lanAddress ?? "127.0.0.1"}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
