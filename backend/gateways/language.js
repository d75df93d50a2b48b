/** The language model: any server with `/chat/completions`. */
import { connectModelServer } from './model-server.js';

export function createLanguage({ LLM_URL, LLM_MODEL, LLM_KEY, SERVICE_TIMEOUT_MS }) {
  const call = connectModelServer('language', {
    url: LLM_URL,
    key: LLM_KEY,
    timeoutMs: SERVICE_TIMEOUT_MS,
  });

  return {
    /**
     * The model's reply to `messages`, each `{role, content}`. `json: {name, schema}` asks for JSON
     * of that JSON Schema; some servers ignore it, so check what comes back.
     */
    complete: ({ messages, json, maxTokens, temperature, signal }) =>
      call(async (client, options) => {
        const reply = await client.chat.completions.create(
          {
            model: LLM_MODEL,
            messages,
            max_tokens: maxTokens,
            temperature,
            response_format: json && { type: 'json_schema', json_schema: json },
          },
          options,
        );
        // A model that declines answers with null content.
        return reply.choices[0].message.content ?? '';
      }, signal),
  };
}
