/** Seeded random damage to every route's example request: never a 500, and nothing private logged. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { examples, sendExample } from './support/examples.js';
import { PASSWORD, serverForFile } from './support/server.js';

const server = await serverForFile();

const TRIES_PER_FIELD = 12;

const awkwardText = fc.constantFrom(
  ...[
    '',
    ' ',
    'a\0b',
    '\ud83d',
    "'; --",
    '%_\\',
    '?',
    '$1',
    '__proto__',
    'x'.repeat(3000),
    '🍜',
    'NaN',
    '-1',
    '1e400',
  ],
  ...[
    '2026-02-30',
    '0000-01-01',
    '9999-12-31',
    '1970-01-01',
    '2099-12-31',
    '24:00',
    '00000000-0000-0000-0000-000000000000',
  ],
);
const awkwardNumber = fc.constantFrom(0, -1, 0.5, 2 ** 15, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308);
const awkward = fc.oneof(
  awkwardText,
  awkwardText,
  awkwardNumber,
  fc.constantFrom(undefined, null, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

/** The path to a value and to everything inside it. */
const pathsIn = (value, path) => [
  path,
  ...(value && typeof value === 'object'
    ? Object.entries(value).flatMap(([key, inner]) => pathsIn(inner, [...path, key]))
    : []),
];

const withValue = (holder, [key, ...rest], value) =>
  Object.assign(Array.isArray(holder) ? [] : {}, holder, {
    [key]: rest.length > 0 ? withValue(holder[key], rest, value) : value,
  });

async function damagedUploads(form, seed) {
  const [[field, file]] = form;
  const bytes = new Uint8Array(await file.arrayBuffer());
  const noise = fc.sample(fc.uint8Array({ maxLength: 200 }), { seed, numRuns: 4 });
  const contents = [
    [],
    ...noise.map((each) => [each]),
    ...noise.map((each, n) => [bytes.slice(0, 8 * 3 ** n), each]),
  ];
  const parts = [
    ...contents.map((content) => [field, new File(content, 'a')]),
    [field, 'text'],
    ['other', file],
  ];
  return parts.map((part) => {
    const body = new FormData();
    body.append(...part);
    return body;
  });
}

async function damaged(route, request, seed) {
  const { query, body } = request;
  const isUpload = body instanceof FormData;
  const values = (offset) =>
    fc.sample(awkward, { seed: seed * 100 + offset, numRuns: TRIES_PER_FIELD });
  const paths = [
    ...Object.keys(query ?? {}).map((key) => ['query', key]),
    ...(body && !isUpload ? pathsIn(body, ['body']) : []),
  ];
  const ids = route.includes(':id')
    ? ['%00', '%E0', 'null', "'", '00000000-0000-0000-0000-000000000000']
    : [];

  return [
    ...paths.flatMap((path, index) =>
      values(index).map((value) => withValue(request, path, value)),
    ),
    ...(isUpload ? await damagedUploads(body, seed) : []).map((each) => ({
      ...request,
      body: each,
    })),
    ...ids.map((id) => ({ ...request, id })),
    {
      ...request,
      query: 'cursor=a&cursor=b&limit[x]=1&%=%',
      body: route.startsWith('GET') ? undefined : 'junk',
    },
  ];
}

const students = [];

for (const [index, [route, example]] of Object.entries(examples).entries()) {
  test(`${route} refuses bad input in words`, async () => {
    const student = await server.signUp();
    students.push(student);
    for (const request of await damaged(route, await example(student, server), index)) {
      const { status, body } = await sendExample(student, route, request);
      const sent = JSON.stringify(request).slice(0, 400);
      assert.ok(status < 500, `${status} for ${sent}`);
      // The schema library's own messages speak of types, and name no field.
      if (status >= 400)
        assert.doesNotMatch(
          body.error.message,
          /^(Invalid|Too big|Too small|Unrecognized)|undefined/,
          sent,
        );
    }
  });
}

test('after all that, the log holds no token, password, e-mail address or purchase', () => {
  const log = server.logged.join('');
  assert.match(log, /"route":"\/transactions"/);
  const { PLAID_SECRET } = server.context.settings;
  const secrets = [
    PASSWORD,
    PLAID_SECRET,
    'access-',
    '@example.edu',
    'Campus Caf',
    'Sharetea',
    ...students.map(({ token }) => token),
  ];
  assert.deepEqual(
    secrets.filter((secret) => log.includes(secret)),
    [],
  );
});
