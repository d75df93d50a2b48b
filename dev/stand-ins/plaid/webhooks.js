/** Signs and sends webhooks as Plaid does. */
import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';

export async function createWebhooks() {
  const { privateKey, publicKey } = await generateKeyPair('ES256');
  const key = {
    ...(await exportJWK(publicKey)),
    alg: 'ES256',
    use: 'sig',
    kid: randomUUID(),
    created_at: Math.floor(Date.now() / 1000),
    expired_at: null,
  };

  /** The `Plaid-Verification` header for a body. */
  const sign = (body, { issuedAt = new Date(), kid = key.kid } = {}) =>
    new SignJWT({ request_body_sha256: createHash('sha256').update(body).digest('hex') })
      .setProtectedHeader({ alg: 'ES256', typ: 'JWT', kid })
      .setIssuedAt(issuedAt)
      .sign(privateKey);

  /** Resolves to the receiver's status, or to null when it cannot be reached. */
  async function send(url, fields) {
    const body = JSON.stringify({ ...fields, environment: 'sandbox' }, null, 2);
    const headers = { 'content-type': 'application/json', 'plaid-verification': await sign(body) };
    const response = await fetch(url, { method: 'POST', headers, body }).catch(() => null);
    await response?.arrayBuffer();
    return response?.status ?? null;
  }

  return { key, sign, send };
}
