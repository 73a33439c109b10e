import type { Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import { MINUTE_MS } from '@arena/shared';
import type { FastifyInstance } from 'fastify';
import { buildApp } from './http/build-app';
import { SWEEPS } from './jobs';
import { startSweeps, type Sweep } from './jobs/sweep';
import { closeArena } from './open-arena';
import type { Arena } from './services/arena';
import { SetupProblem } from './settings';

/** For a request to arrive whole: enough for the largest video on a slow line. Fastify's own default is for ever. */
const RECEIVE_MS = 15 * MINUTE_MS;

export interface RunningServer {
  app: FastifyInstance;
  /** Finishes the requests and sweeps under way, then closes the arena. */
  stop(): Promise<void>;
}

const LET_GO_EVERY_MS = 100;

/** Returns a way to close each connection that is between requests, or has made none. Node would wait for the latter. */
function watchConnections(server: Server): () => void {
  const open = new Set<Socket>();
  server.on('connection', (socket) => open.add(socket.once('close', () => open.delete(socket))));
  return () => {
    server.closeIdleConnections();
    for (const socket of open) if (socket.bytesRead === 0) socket.destroy();
  };
}

export async function startServer(arena: Arena, sweeps: Sweep[] = SWEEPS): Promise<RunningServer> {
  const { settings } = arena;
  const app = await buildApp(arena);
  app.server.requestTimeout = RECEIVE_MS;
  const letGoOfUnused = watchConnections(app.server);
  try {
    await app.listen({ host: settings.HOST, port: settings.PORT, backlog: 4096 });
  } catch (cause) {
    await closeArena(arena);
    if ((cause as NodeJS.ErrnoException).syscall !== 'listen') throw cause;
    throw new SetupProblem(
      `Could not listen on ${settings.HOST}:${settings.PORT}. If it is in use, set another PORT.`,
      { cause },
    );
  }
  // Port 0 asks for any free one.
  settings.PORT = (app.server.address() as AddressInfo).port;
  const stopSweeps = startSweeps(arena, sweeps);
  return {
    app,
    async stop() {
      await arena.changes.close();
      const lettingGo = setInterval(letGoOfUnused, LET_GO_EVERY_MS);
      await Promise.all([app.close(), stopSweeps()]).finally(() => clearInterval(lettingGo));
      await closeArena(arena);
    },
  };
}
