import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";

export async function listen(handler: RequestListener) {
  const server = createServer(handler).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}

/**
 * A plain static server, with no fallback for unknown paths. It allows no
 * caching: a profile that happened on V8's code cache would launch faster.
 */
export const webBuild = (folder = "dist") =>
  sirv(folder, {
    setHeaders: (response) => response.setHeader("Cache-Control", "no-store"),
  });
