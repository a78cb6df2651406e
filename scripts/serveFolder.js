import { once } from "node:events";
import { createServer } from "node:http";

import sirv from "sirv";

/** A plain static host on a free loopback port: `{url, close}`. */
export async function serveFolder(folder) {
  const server = createServer(sirv(folder, { dev: true })).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
