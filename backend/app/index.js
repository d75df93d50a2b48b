/** The app factory. It is handed its settings, gateways and clock, and wires the features to them. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { format } from 'node:url';
import { promisify } from 'node:util';
import { connect, migrate } from './core/database.js';
import { startJobs } from './core/jobs.js';
import { startLive } from './core/live.js';
import { features } from './features.js';
import { createHttpApp } from './http/app.js';

function localUrl({ address, port }) {
  const hostname = ['0.0.0.0', '::'].includes(address) ? '127.0.0.1' : address;
  return format({ protocol: 'http', hostname, port });
}

export async function startApp({ settings, gateways, log, clock = { now: () => new Date() } }) {
  const db = connect(settings.DATABASE_URL, log);
  await migrate(db);

  /** What every route, command and job is handed. */
  const context = { db, settings, gateways, clock, log, features };
  for (const feature of features) await feature.onStart?.(context);

  const server = createServer(createHttpApp(context));
  context.live = startLive(server, context);
  const jobs = await startJobs(context);
  await once(server.listen(settings.PORT, settings.HOST), 'listening');

  let stopping;
  async function stop() {
    const requestsAnswered = promisify(server.close).call(server);
    context.live.hangUp();
    await Promise.all([requestsAnswered, jobs.stop()]);
    await context.live.stop();
    await Promise.all([db.destroy(), ...Object.values(gateways).map((each) => each?.close?.())]);
  }

  return {
    url: localUrl(server.address()),
    context,
    stop: () => (stopping ??= stop()),
  };
}
