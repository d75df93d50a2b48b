/** A language model with canned replies. Each recorded request is the JSON body plus `headers`. */
import { createAdviceReply } from './assistant.js';
import { startModelServer } from './model-server.js';

// It adds nothing to a draft, so a real receipt shows what the app's own reader made of it.
const EMPTY_DRAFT = { merchant: null, amount: null, date: null, category: null, items: [] };

export async function startLanguage() {
  const { url, ...controls } = await startModelServer({
    path: '/chat/completions',
    read: (body) => body.json(),
    canned: (request) =>
      request.response_format?.json_schema?.name === 'purchase'
        ? JSON.stringify(EMPTY_DRAFT)
        : createAdviceReply(request),
    wrap: (content) => ({
      id: 'chatcmpl-stand-in',
      object: 'chat.completion',
      created: 0,
      model: 'stand-in',
      choices: [{ index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }],
    }),
  });
  return { settings: { LLM_URL: url, LLM_MODEL: 'stand-in' }, ...controls };
}
