import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../support/server.js';

const nothing = () => ({});
const newLogin = () => ({ email: `${randomUUID()}@example.edu`, password: PASSWORD });

export const examples = {
  'GET /health': nothing,
  'GET /campuses': nothing,
  'POST /auth/signup': () => ({ body: { ...newLogin(), tz: 'America/New_York' } }),
  'POST /auth/login': ({ email }) => ({ body: { email, password: PASSWORD } }),
  'POST /auth/logout': nothing,
  'POST /auth/logout-others': nothing,
  'POST /auth/password': () => ({ body: { current: PASSWORD, password: 'another password' } }),
  'POST /auth/reset-code': ({ email }) => ({ body: { email } }),
  async 'POST /auth/reset'({ email }, { visitor, standIns }) {
    await visitor.post('/auth/reset-code', { email });
    return { body: { email, code: standIns.mailbox.lastMailTo(email).code, password: PASSWORD } };
  },
  'POST /auth/email-code': () => ({ body: newLogin() }),
  async 'POST /auth/email'(student, { standIns }) {
    const login = newLogin();
    await student.post('/auth/email-code', login);
    return { body: { code: standIns.mailbox.lastMailTo(login.email).code } };
  },
  'GET /profile': nothing,
  'PATCH /profile': () => ({
    body: {
      campus_id: 'davis',
      student_mode: true,
      weekly_limit_cents: 150_00,
      checkin_time: '21:30',
      nudges_on: false,
      onboarding_step: 2,
      tz: 'Asia/Tokyo',
    },
  }),
  'DELETE /account': nothing,
};
