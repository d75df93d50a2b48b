/** Sign-up, sign-in and the profile, for their forms and the server alike. */
import * as z from 'zod';
import { stripInvisibleCharacters } from '../text.js';
import { cents, flag, record, requiredText } from './fields.js';

const EMAIL_HINT = 'Enter an e-mail address, like sam@ucla.edu.';
const CODE_HINT = 'Enter the 6-digit code from the e-mail.';

const email = z
  .string(EMAIL_HINT)
  .overwrite((typed) => stripInvisibleCharacters(typed).replaceAll('’', "'"))
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_HINT, abort: true })
  .pipe(z.email(EMAIL_HINT));

const anyPassword = z
  .string('Enter your password.')
  .max(200, 'Password can have at most 200 characters.');

const currentPassword = anyPassword.min(1, 'Enter your password.');

const newPassword = anyPassword.min(8, 'Password needs at least 8 characters.');

const mailedCode = z
  .string(CODE_HINT)
  .transform((typed) => typed.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, CODE_HINT));

export const signUp = record({ email, password: newPassword });
export const signIn = record({ email, password: currentPassword });
export const passwordChange = record({ current: currentPassword, password: newPassword });
export const resetRequest = record({ email });
export const passwordReset = record({ email, code: mailedCode, password: newPassword });
export const emailRequest = signIn;
export const emailConfirmation = record({ code: mailedCode });

export const weeklyLimit = cents('Weekly limit', 10_000_00)
  .min(1_00, 'Weekly limit must be at least $1.')
  .multipleOf(100, 'Weekly limit must be whole dollars.');

export const profileChanges = record({
  campus_id: requiredText('Campus', 60).nullable(),
  student_mode: flag('Student mode'),
  weekly_limit_cents: weeklyLimit,
  checkin_time: z.iso.time({ precision: -1, error: 'Check-in time must look like 20:00.' }),
  nudges_on: flag('Nudges'),
  onboarding_step: z.int('Onboarding step must be 1, 2, 3 or null.').min(1).max(3).nullable(),
}).partial();
