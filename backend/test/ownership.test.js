/** No student can read or change another's records, on any route. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { features } from '../app/features.js';
import { examples, sendExample } from './support/examples.js';
import { rowsMentioning } from './support/schema.js';
import { assertRefused, waitUntil, serverForFile } from './support/server.js';

const server = await serverForFile();
const routes = features.flatMap((feature) => feature.routes ?? []);
const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const jobsDone = () =>
  waitUntil(async () =>
    assert.deepEqual(await server.db('graphile_worker.jobs').whereRaw('run_at <= now()'), []),
  );

test('every route has an example in test/routes', () => {
  assert.deepEqual(Object.keys(examples).sort(), routes.map(({ route }) => route).sort());
});

test('only these routes are open to all', () => {
  assert.deepEqual(
    routes
      .filter(({ open }) => open)
      .map(({ route }) => route)
      .sort(),
    [
      'GET /campuses',
      'GET /health',
      'GET /link-done',
      'POST /auth/login',
      'POST /auth/reset',
      'POST /auth/reset-code',
      'POST /auth/signup',
      'POST /webhooks/plaid',
    ],
  );
});

for (const { route } of routes.filter(({ open }) => !open)) {
  test(`${route} keeps to the student who calls it`, async () => {
    const [owner, stranger] = await Promise.all([server.signUp(), server.signUp()]);
    const request = await examples[route](owner, server);
    await jobsDone();
    const before = await rowsMentioning(server.db, owner.id);

    assertRefused(await sendExample(server.visitor, route, request), 401);

    const answer = await sendExample(stranger, route, request);
    if (route.includes(':id')) assertRefused(answer, 404);
    assert.ok(answer.status < 500);
    const ownersIds = new Set(JSON.stringify(before).match(UUID));
    const shown = Buffer.isBuffer(answer.body) ? String(answer.body) : JSON.stringify(answer.body);
    assert.deepEqual(
      (shown.match(UUID) ?? []).filter((id) => ownersIds.has(id)),
      [],
    );
    assert.deepEqual(await rowsMentioning(server.db, owner.id), before);

    // The refusals above mean something only if the request itself is sound.
    const another = await server.signUp();
    const own = await sendExample(another, route, await examples[route](another, server));
    assert.ok(own.status < 300, JSON.stringify(own.body));
  });
}
