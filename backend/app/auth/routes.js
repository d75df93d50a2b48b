import * as schemas from '@quarterjar/rules/schemas/accounts';
import { timeZone } from '../profile/time-zone.js';
import { signIn, signUp } from './commands.js';
import { confirmEmail, mailEmailCode } from './email-change.js';
import { triesByAddress } from './limits.js';
import { changePassword, mailResetCode, resetPassword } from './passwords.js';
import { endSession, endSessions } from './sessions.js';

/** A route that anyone may call, within the limit for their network. */
const forStrangers = (command) => ({
  open: true,
  async handle(context, { address, body }) {
    await triesByAddress.take(context, address);
    return command(context, body);
  },
});

export const routes = [
  {
    route: 'POST /auth/signup',
    body: schemas.signUp.extend({ tz: timeZone.default('America/Los_Angeles') }),
    status: 201,
    ...forStrangers(signUp),
  },
  { route: 'POST /auth/login', body: schemas.signIn, ...forStrangers(signIn) },
  {
    route: 'POST /auth/reset-code',
    needs: 'mail',
    body: schemas.resetRequest,
    ...forStrangers(mailResetCode),
  },
  {
    route: 'POST /auth/reset',
    needs: 'mail',
    body: schemas.passwordReset,
    ...forStrangers(resetPassword),
  },
  {
    route: 'POST /auth/logout',
    handle: (context, { sessionId }) => endSession(context, sessionId),
  },
  {
    route: 'POST /auth/logout-others',
    handle: (context, { student, sessionId }) =>
      endSessions(context, student.id, { keep: sessionId }),
  },
  {
    route: 'POST /auth/password',
    body: schemas.passwordChange,
    handle: (context, { body, ...session }) => changePassword(context, session, body),
  },
  {
    route: 'POST /auth/email-code',
    needs: 'mail',
    body: schemas.emailRequest,
    handle: (context, { student, body }) => mailEmailCode(context, student, body),
  },
  {
    route: 'POST /auth/email',
    needs: 'mail',
    body: schemas.emailConfirmation,
    handle: (context, { student, body }) => confirmEmail(context, student, body),
  },
];
