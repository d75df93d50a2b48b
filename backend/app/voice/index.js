import { parseVoice } from './commands.js';

export const voice = {
  routes: [
    {
      route: 'POST /ai/parse-voice',
      needs: 'speech',
      upload: 'audio',
      handle: (context, { student, file }) => parseVoice(context, student, file.buffer),
    },
  ],
};
