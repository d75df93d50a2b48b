/** The term that a student's money must last through. Each student has at most one. */
import { termPlan } from '@quarterjar/rules/schemas/term';
import { deleteTerm, setTerm } from './commands.js';
import { getTerm } from './queries.js';

export const term = {
  records: { terms: (db, studentId) => db('terms').where({ user_id: studentId }) },
  routes: [
    { route: 'GET /term', handle: (context, { student }) => getTerm(context, student) },
    {
      route: 'PUT /term',
      body: termPlan,
      handle: (context, { student, body }) => setTerm(context, student, body),
    },
    { route: 'DELETE /term', handle: (context, { student }) => deleteTerm(context, student) },
  ],
};
