import { profileChanges } from '@quarterjar/rules/schemas/accounts';
import { updateProfile } from './commands.js';
import { presentProfile } from './queries.js';
import { timeZone } from './time-zone.js';

export const profile = {
  routes: [
    { route: 'GET /profile', handle: (context, { student }) => presentProfile(context, student) },
    {
      route: 'PATCH /profile',
      body: profileChanges.extend({ tz: timeZone.optional() }),
      handle: (context, { student, body }) => updateProfile(context, student, body),
    },
  ],
};
