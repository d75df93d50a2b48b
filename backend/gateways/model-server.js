/** What the language and speech clients share: one call, with one deadline, to an OpenAI-style server. */
import OpenAI from 'openai';
import { ServiceError } from '../lib/service-error.js';

/** Returns `call(send, signal?)`, which runs `send(client, options)` and throws only ServiceError. */
export function connectModelServer(service, { url, key, timeoutMs }) {
  const client = new OpenAI({
    baseURL: url,
    apiKey: 'never sent',
    maxRetries: 0,
    logLevel: 'off',
    // The library adds headers from OPENAI_* environment variables, and no option turns all of them
    // off. They are another service's secrets, so only the headers named here go out.
    fetch: (address, request) =>
      fetch(address, {
        ...request,
        headers: [
          ...[...request.headers].filter(([name]) => name === 'accept' || name === 'content-type'),
          ...(key ? [['authorization', `Bearer ${key}`]] : []),
        ],
      }),
  });

  return async function call(send, signal) {
    // The library's own timeout stops counting at the headers, and would wait forever for a body.
    const deadline = AbortSignal.timeout(timeoutMs);
    let text;
    try {
      text = await send(client, { signal: AbortSignal.any([deadline, signal ?? deadline]) });
    } catch (error) {
      throw new ServiceError(service, {
        timedOut: deadline.aborted || signal?.reason?.name === 'TimeoutError',
        code: error.code,
        status: error.status,
        requestId: error.requestID,
      });
    }
    if (typeof text !== 'string') throw new ServiceError(service, { code: 'no_text' });
    return text.trim();
  };
}
