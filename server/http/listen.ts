import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo, Socket } from "node:net";

import { STOP_GRACE_MS } from "../context";

/** Longer than a proxy keeps an idle connection, or it would send requests into ones that are being closed. */
const KEEP_ALIVE_MS = 125_000;

export interface Listener {
  url: string;
  /** Takes no new requests, and resolves when those in hand are answered. */
  close(): Promise<void>;
}

export async function listen(app: RequestListener, { host, port }: { host: string; port: number }): Promise<Listener> {
  const sockets = new Set<Socket>();
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_MS }, app)
    .on("connection", (socket) => sockets.add(socket.on("close", () => sockets.delete(socket))))
    .listen(port, host);
  await once(server, "listening").catch((error: NodeJS.ErrnoException) => {
    const cause = error.code === "EADDRINUSE" ? "The port is already in use; choose another PORT" : error.message;
    throw new Error(`Can't listen on HOST ${host}, PORT ${port}. ${cause}.`);
  });

  return {
    url: `http://${host.includes(":") ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close() {
      // Node would wait for a connection that falls idle later, and for one that a browser opened and never used.
      const sweep = setInterval(() => {
        server.closeIdleConnections();
        for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
      }, 50);
      const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
      await once(server.close(), "close");
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
