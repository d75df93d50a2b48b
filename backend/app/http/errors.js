/** Turns whatever a route threw into `{error: {code, message, fields?}}`. */
import { ServiceError } from '../../lib/service-error.js';
import { loggable, Refusal, tooLarge } from '../core/errors.js';
import { SERVICES } from '../core/services.js';

const UNIQUE_VIOLATION = '23505';

function toRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error instanceof ServiceError) {
    const { title } = SERVICES[error.service];
    return error.timedOut
      ? new Refusal(504, 'service_slow', `${title} took too long to answer. Please try again.`)
      : new Refusal(502, 'service_failed', `${title} isn’t working right now. Please try again.`);
  }
  if (error.code === UNIQUE_VIOLATION) return new Refusal(409, 'exists', 'That already exists.');
  if (error.status === 413) return tooLarge('The request body is too large.');
  if (error.type === 'entity.parse.failed') {
    return new Refusal(400, 'invalid', 'The request body isn’t valid JSON.');
  }
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(400, 'invalid', 'The request couldn’t be read.');
  }
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export const answerErrors = (log) => (error, _request, response, _next) => {
  const { status, code, message, fields, retryAfterSeconds } = toRefusal(error);
  if (status >= 500 && !(error instanceof Refusal)) log.error(loggable(error), 'request failed');
  if (response.headersSent) return response.destroy();

  if (retryAfterSeconds) response.set('Retry-After', retryAfterSeconds);
  response.status(status).type('json').json({ error: { code, message, fields } });
};
