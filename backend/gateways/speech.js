/** Speech to text: any server with `/audio/transcriptions`. */
import { connectModelServer } from './model-server.js';

export function createSpeech({ SPEECH_URL, SPEECH_MODEL, SPEECH_KEY, SERVICE_TIMEOUT_MS }) {
  const call = connectModelServer('speech', {
    url: SPEECH_URL,
    key: SPEECH_KEY,
    timeoutMs: SERVICE_TIMEOUT_MS,
  });

  return {
    /** The words in a recording. Servers pick their decoder by the file name's extension. */
    transcribe: ({ bytes, extension, type, prompt, signal }) =>
      call(async (client, options) => {
        const reply = await client.audio.transcriptions.create(
          {
            model: SPEECH_MODEL,
            file: new File([bytes], `purchase.${extension}`, { type }),
            language: 'en',
            prompt,
          },
          options,
        );
        return reply.text;
      }, signal),
  };
}
