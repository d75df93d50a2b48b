/** `npm run dev`: the database, the API with its stand-ins, the demo student, and Expo. */
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import { DEV_DATABASE_URL, ensureDevDatabase } from './database.js';
import { createDemoStudent, DEMO_LOGIN } from './demo/index.js';
import { copyChartEngine, runExpo } from './expo.js';
import { startDevServer } from './server.js';

const lanAddress =
  Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? '127.0.0.1';

try {
  await ensureDevDatabase();
} catch (error) {
  const { host } = new URL(DEV_DATABASE_URL);
  console.error(
    `Can't use PostgreSQL at ${host} (${error.message || error.code}): start it, or set DATABASE_URL.`,
  );
  process.exit(1);
}

const apiPort = process.env.PORT ?? (await getPort({ port: portNumbers(4000, 4099) }));
const appPort = await getPort({ port: portNumbers(8081, 8180) });

const server = await startDevServer({
  settings: { HOST: '0.0.0.0', ...process.env, PORT: apiPort, DATABASE_URL: DEV_DATABASE_URL },
  host: lanAddress,
  onMail: ({ to, code }) => console.log(`\nMail to ${to}: the code is ${code}\n`),
});
await Promise.all([createDemoStudent(server), copyChartEngine()]);

console.log(`
Quarterjar is starting. The first page takes a minute to build.

  In a browser   http://localhost:${appPort}
  On a phone     open exp://${lanAddress}:${appPort} in Expo Go, on the same network
  On an iPhone   first sign in to Expo Go and "npx expo login", and start with EXPO_OFFLINE=0
  Demo login     ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}
  API            ${server.url}
  Stand-ins      ${Object.keys(server.standIns).join(', ') || 'none'}; any other service is real
  Bank           ${server.context.settings.PLAID_URL}

Press Ctrl-C to stop.
`);

const expo = runExpo(['start', '--port', appPort], {
  env: { EXPO_PUBLIC_API_PORT: apiPort },
  stdio: ['ignore', 'inherit', 'inherit'],
});
expo.once('exit', server.stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
