/** Plaid's access tokens are stored only sealed, with AES-256-GCM under `TOKEN_KEY`. */
import { compactDecrypt, CompactEncrypt } from 'jose';

export const seal = ({ settings }, accessToken) =>
  new CompactEncrypt(Buffer.from(accessToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(settings.TOKEN_KEY);

export async function unseal({ settings }, sealedToken) {
  const { plaintext } = await compactDecrypt(sealedToken, settings.TOKEN_KEY);
  return Buffer.from(plaintext).toString();
}
