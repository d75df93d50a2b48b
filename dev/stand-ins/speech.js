/**
 * A speech server that hears the same purchase in every recording. Each recorded request is the
 * form's fields plus `headers`, with `file` a File.
 */
import { startModelServer } from './model-server.js';

export async function startSpeech() {
  const { url, ...controls } = await startModelServer({
    path: '/audio/transcriptions',
    read: async (body) => Object.fromEntries(await body.formData()),
    canned: () => 'Coffee at Campus Café, four fifty, one latte',
    wrap: (text) => ({ text }),
  });
  return { settings: { SPEECH_URL: url, SPEECH_MODEL: 'stand-in' }, ...controls };
}
