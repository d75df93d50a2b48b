/** An in-memory stand-in for the server. It answers axios in place of the network. */
import { randomUUID } from 'node:crypto';
import axios, { AxiosError } from 'axios';
import { device } from './device';
import { createRoutes, Refusal } from './routes';

/**
 * `routes` has a handler for each route, which a test may add to or replace: it is given
 * `{account, id, body, query}`, and returns the answer's body or throws a `Refusal`.
 * `requests` lists the `{route, id, body, query}` of each call that arrived.
 */
export const server = {};

const UUID = /[\da-f-]{36}/;

function createAccount({ email, password, ...profile }) {
  const changes = [];
  return {
    email,
    password,
    changes,
    profile: {
      id: randomUUID(),
      email,
      campus_id: null,
      student_mode: false,
      weekly_limit_cents: null,
      checkin_time: '20:00',
      nudges_on: true,
      onboarding_step: 1,
      created_at: new Date().toISOString(),
      features: { bank: true, chat: true, voice: true, receipt: true, mail: true },
      ...profile,
    },

    list(kind) {
      const ofKind = changes.filter((change) => change.kind === kind);
      return [...new Map(ofKind.map(({ id, record }) => [id, record])).values()].filter(Boolean);
    },

    /** Stores a record of any kind, which the phone gets at its next sync. */
    put(kind, fields) {
      const record = { id: randomUUID(), created_at: new Date().toISOString(), ...fields };
      changes.push({ kind, id: record.id, record });
      return record;
    },

    remove: (kind, id) => void changes.push({ kind, id, record: null }),
  };
}

export function resetServer() {
  Object.assign(server, {
    accounts: new Map(),
    sessions: new Map(),
    requests: [],
    routes: createRoutes(server),
    addAccount(fields) {
      server.accounts.set(fields.email, createAccount(fields));
      return server.accounts.get(fields.email);
    },
  });
}

function handle({ method, url, headers, data, params }) {
  const route = `${method.toUpperCase()} ${url.replace(UUID, ':id')}`;
  const body = typeof data === 'string' ? JSON.parse(data) : data;
  const request = { route, id: url.match(UUID)?.[0], body, query: params ?? {} };
  server.requests.push(request);

  const token = headers.Authorization?.replace('Bearer ', '');
  const account = server.sessions.get(token);
  if (!account && !/\/(auth\/(signup|login)|campuses)$/.test(route)) {
    throw new Refusal(401, 'Your sign-in has ended. Please sign in again.');
  }
  if (!server.routes[route]) throw new Refusal(404, 'That route doesn’t exist.');
  return server.routes[route]({ ...request, account, token });
}

axios.defaults.adapter = async (config) => {
  if (!device.online) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  try {
    const body = await handle(config);
    const data = config.responseType ? body : JSON.stringify(body);
    return { status: 200, headers: {}, data, config };
  } catch (error) {
    if (!(error instanceof Refusal)) console.error(error);
    const { status = 500, code, message, fields } = error;
    const response = { status, headers: {}, data: { error: { code, message, fields } } };
    throw new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  }
};
