/** What the language and speech stand-ins share: one OpenAI-style route on loopback. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

/**
 * `read` turns a request's body (as a Response) into the fields to record, `canned` gives the text
 * that answers them, and `wrap` puts a text in the protocol's envelope.
 *
 * A reply given to `script` is one of:
 * - a string: the text to answer with;
 * - `{status}`: an error in the protocol's form;
 * - `{body}`: exactly these bytes, as from a server that speaks something else;
 * - `{hang: true}`: headers, then nothing;
 * - a function of the recorded request that returns, or promises, one of those.
 */
export async function startModelServer({ path, read, canned, wrap }) {
  const requests = [];
  const scripted = [];

  async function replyTo(request) {
    if (request.method !== 'POST' || request.url !== `/v1${path}`) return { status: 404 };
    const { headers } = request;
    const sent = { ...(await read(new Response(await buffer(request), { headers }))), headers };
    requests.push(sent);
    const reply = scripted.shift() ?? canned;
    return typeof reply === 'function' ? reply(sent) : reply;
  }

  const server = createServer(async (request, response) => {
    const reply = await replyTo(request).catch(({ message }) => ({ status: 400, message }));
    const { status = 200, message = 'The stand-in refused.', body, hang } = reply;
    response.writeHead(status, { 'content-type': 'application/json' });
    if (hang) return response.flushHeaders();
    const error = { message, type: 'stand_in_error', param: null, code: null };
    response.end(body ?? JSON.stringify(typeof reply === 'string' ? wrap(reply) : { error }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}/v1`,
    /** Every request so far, oldest first. */
    requests,
    /** Queues the next replies; after them the canned ones resume. */
    script: (...replies) => void scripted.push(...replies),
    /** Forgets the requests and any unused replies. */
    reset() {
      requests.length = 0;
      scripted.length = 0;
    },
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
