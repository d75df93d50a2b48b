import { audioForm } from '../voice/recordings.js';

export const examples = {
  'POST /ai/parse-voice': () => ({ body: audioForm() }),
};
