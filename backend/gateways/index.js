/** One client for each outside service, or null where the settings do not name that service. */
import { createLanguage } from './language.js';
import { createMail } from './mail.js';
import { createOcr } from './ocr.js';
import { createPlaid } from './plaid.js';
import { createSpeech } from './speech.js';

export const createGateways = (settings) => ({
  plaid: settings.PLAID_URL ? createPlaid(settings) : null,
  language: settings.LLM_URL ? createLanguage(settings) : null,
  speech: settings.SPEECH_URL ? createSpeech(settings) : null,
  ocr: settings.OCR_MODELS ? createOcr(settings) : null,
  mail: settings.SMTP_URL ? createMail(settings) : null,
});
