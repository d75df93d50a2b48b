import { blankPicture, imageForm } from '../support/receipts.js';

const photo = async () => imageForm(await blankPicture(40, 60).jpeg().toBuffer());

async function aPurchaseWithPhoto(student) {
  const { id } = await student.buy({ source: 'receipt' });
  await student.put(`/transactions/${id}/receipt`, await photo());
  return { id };
}

export const examples = {
  'POST /ai/parse-receipt': async () => ({ body: await photo() }),
  'PUT /transactions/:id/receipt': async (student) => ({
    id: (await student.buy({ source: 'receipt' })).id,
    body: await photo(),
  }),
  'GET /transactions/:id/receipt': aPurchaseWithPhoto,
  'DELETE /transactions/:id/receipt': aPurchaseWithPhoto,
};
