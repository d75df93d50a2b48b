/** One synthesized sentence, in the formats of a phone and of a browser. */
import { readFile } from 'node:fs/promises';

export const M4A = await readFile(new URL('latte.m4a', import.meta.url));
export const WEBM = await readFile(new URL('latte.webm', import.meta.url));

export function audioForm(bytes = M4A, field = 'audio') {
  const form = new FormData();
  form.set(field, new File([bytes], 'recording.m4a', { type: 'audio/mp4' }));
  return form;
}
