/** The refusals that the API answers with. Each message is fit to show to a student. */

export class Refusal extends Error {
  constructor(status, code, message, { fields, retryAfterSeconds } = {}) {
    super(message);
    Object.assign(this, { status, code, fields, retryAfterSeconds });
  }
}

export const invalid = (field, message) =>
  new Refusal(400, 'invalid', message, { fields: { [field]: message } });

/** Throws when a rule has found a problem with a field. */
export function refuseIf(field, problem) {
  if (problem) throw invalid(field, problem);
}

export const signedOut = () =>
  new Refusal(401, 'signed_out', 'Your sign-in has ended. Please sign in again.');

export const notFound = (noun) => new Refusal(404, 'not_found', `That ${noun} doesn’t exist.`);

export const conflict = (code, message, fields) => new Refusal(409, code, message, { fields });

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

/** What may be logged of an error. PostgreSQL quotes the value in its data errors (class 22). */
export function loggable({ name, message, code, stack, service, status, requestId }) {
  const quotesData = /^22\w{3}$/.test(code);
  const frames = stack?.split('\n').filter((line) => /^\s+at /.test(line));
  return {
    error: { name, code, service, status, requestId, frames, ...(!quotesData && { message }) },
  };
}
