import { newQuestion } from '@quarterjar/rules/schemas/advice';
import * as z from 'zod';
import { pageFields } from '../core/paging.js';
import { ask, questionLimit } from './commands.js';
import { listMessages, positionShape } from './queries.js';

export const chat = {
  routes: [
    {
      route: 'POST /ai/chat',
      needs: 'language',
      body: newQuestion,
      handle: async (context, { student, body }) => ({
        ...(await ask(context, student, body)),
        questions_left: await questionLimit.left(context, student),
      }),
    },
    {
      route: 'GET /chat-messages',
      query: z.object(pageFields(positionShape)),
      handle: async (context, { student, query }) => ({
        ...(await listMessages(context.db, student, query)),
        questions_left: await questionLimit.left(context, student),
      }),
    },
  ],
};
