import { randomUUID } from 'node:crypto';

async function aRecommendation(student) {
  await student.buy({ amount_cents: 120_00 });
  const [existing] = await student.list('/recommendations');
  return existing ?? (await student.post('/ai/recommendations')).data[0];
}

export const examples = {
  'GET /recommendations': aRecommendation,
  'POST /ai/recommendations': aRecommendation,
  'PATCH /recommendations/:id': async (student) => ({
    id: (await aRecommendation(student)).id,
    body: { dismissed: true },
  }),
  'DELETE /recommendations/:id': aRecommendation,
  'POST /ai/chat': async (student) => ({
    body: { id: randomUUID(), text: 'Why?', context_rec_id: (await aRecommendation(student)).id },
  }),
  'GET /chat-messages': async (student) => {
    await student.post('/ai/chat', { text: 'Am I on track?' });
    return { query: { limit: 5, cursor: '' } };
  },
};
