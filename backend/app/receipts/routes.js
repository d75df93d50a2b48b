import { removePhoto, storePhoto } from './commands.js';
import { getPhoto } from './queries.js';
import { scanReceipt } from './scan.js';

export const routes = [
  {
    route: 'POST /ai/parse-receipt',
    needs: 'ocr',
    upload: 'image',
    handle: (context, { student, file }) => scanReceipt(context, student, file.buffer),
  },
  {
    route: 'PUT /transactions/:id/receipt',
    upload: 'image',
    handle: (context, { student, params, file }) =>
      storePhoto(context, student, params.id, file.buffer),
  },
  {
    route: 'GET /transactions/:id/receipt',
    async handle({ db }, { student, params }) {
      const jpeg = await getPhoto(db, student, params.id);
      return (response) => response.type('jpeg').send(jpeg);
    },
  },
  {
    route: 'DELETE /transactions/:id/receipt',
    handle: (context, { student, params }) => removePhoto(context, student, params.id),
  },
];
