/** Sends plain-text e-mail by SMTP. */
import { createTransport } from 'nodemailer';
import { ServiceError } from '../lib/service-error.js';

export function createMail({ SMTP_URL, MAIL_FROM, SERVICE_TIMEOUT_MS: timeout }) {
  const transport = createTransport({
    url: SMTP_URL,
    connectionTimeout: timeout,
    greetingTimeout: timeout,
    socketTimeout: timeout,
  });

  return {
    async send({ to, subject, text }) {
      try {
        await transport.sendMail({ from: MAIL_FROM, to, subject, text });
      } catch ({ code, responseCode }) {
        throw new ServiceError('mail', {
          timedOut: code === 'ETIMEDOUT',
          code,
          status: responseCode,
        });
      }
    },
  };
}
