/** A small client for the API, shared by the demo data, the tests and the benchmarks. */
import { randomUUID } from 'node:crypto';

export function createClient(url, token) {
  /** Resolves to `{status, headers, body}`, whatever the status. A FormData body goes as a form. */
  async function send(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
    });
    const { status, headers } = response;
    const answersJson = headers.get('Content-Type')?.includes('json');
    return {
      status,
      headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }

  /** These resolve to the body, and throw unless the call succeeded. */
  const succeeding = (method) => async (path, body) => {
    const answer = await send(method, path, body);
    if (answer.status < 300) return answer.body;
    throw new Error(`${method} ${path} answered ${answer.status}: ${answer.body.error?.message}`);
  };

  return {
    token,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),
    list: async (path) => (await succeeding('GET')(path)).data,
    addTransaction: (fields) =>
      succeeding('POST')('/transactions', { id: randomUUID(), ...fields }),
  };
}
