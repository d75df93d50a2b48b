/** Checks a webhook's `Plaid-Verification` header: signed by Plaid, recently, for this very body. */
import { createHash, timingSafeEqual } from 'node:crypto';
import { importJWK, jwtVerify } from 'jose';
import { ServiceError } from '../lib/service-error.js';

// A key is asked for again after this long, which is how we learn that Plaid has retired it.
const KEY_CACHE_MS = 10 * 60_000;
const MAX_AGE_SECONDS = 5 * 60;
// jose applies this to both ends, so it is taken off the age to keep five minutes the limit.
const CLOCK_SKEW_SECONDS = 30;

export function createWebhookVerifier(fetchKey) {
  const keys = new Map();

  async function keyFor({ kid }) {
    if (typeof kid !== 'string') throw new Error('The signature names no key.');
    if (!(keys.get(kid)?.until > Date.now())) {
      keys.set(kid, { key: await fetchKey(kid), until: Date.now() + KEY_CACHE_MS });
    }
    const { key } = keys.get(kid);
    if (key.expired_at) throw new Error('The signing key has expired.');
    return importJWK(key, 'ES256');
  }

  return async function isGenuineWebhook(signature, rawBody) {
    try {
      const { payload } = await jwtVerify(signature, keyFor, {
        algorithms: ['ES256'],
        maxTokenAge: MAX_AGE_SECONDS - CLOCK_SKEW_SECONDS,
        clockTolerance: CLOCK_SKEW_SECONDS,
      });
      return timingSafeEqual(
        Buffer.from(payload.request_body_sha256, 'hex'),
        createHash('sha256').update(rawBody).digest(),
      );
    } catch (error) {
      // Plaid answers 400 for a key it never issued. Its other failures say nothing of the webhook.
      if (error instanceof ServiceError && error.status !== 400) throw error;
      return false;
    }
  };
}
