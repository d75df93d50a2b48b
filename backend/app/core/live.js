/** Live updates: tells a student's phones, on whichever server process, to pull `/changes`. */
import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { findSession } from '../auth/sessions.js';
import { createPool } from './database.js';
import { loggable } from './errors.js';

/** The adapter never releases a listening connection that was cut, which would use up its pool. */
function createAdapterPool(context) {
  const lent = new Set();
  const reclaim = (client) => lent.has(client) && client.release(true);
  return createPool(context, 3)
    .on('acquire', (client) => lent.add(client))
    .on('release', (_error, client) => lent.delete(client))
    .on('connect', (client) => client.once('end', () => reclaim(client)));
}

export function startLive(httpServer, context) {
  const pool = createAdapterPool(context);
  const errorHandler = (error) => context.log.warn(loggable(error), 'live update failed');
  const io = new Server(httpServer, {
    adapter: createAdapter(pool, { errorHandler }),
    cors: { origin: '*' },
    serveClient: false,
    maxHttpBufferSize: 1024,
  });

  io.use(async (socket, next) => {
    try {
      const session = await findSession(context, String(socket.handshake.auth.token));
      socket.join([session.student.id, session.id]);
      next();
    } catch {
      next(new Error('refused'));
    }
  });

  return {
    announceChange: (studentId) => io.to(studentId).emit('changed'),

    /** Closes the sockets of one sign-in, or all of one student's, by its id. */
    disconnect: (id) => io.in(id).disconnectSockets(true),

    /** Drops this process's sockets, whose phones then reconnect to another. */
    hangUp: () => io.engine.close(),

    async stop() {
      await io.close();
      await pool.end();
    },
  };
}
