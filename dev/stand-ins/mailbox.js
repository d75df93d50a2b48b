/** A local SMTP server that keeps what it is sent. */
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export async function startMailbox({ onMail } = {}) {
  const received = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, done) {
      const { subject, text } = await PostalMime.parse(await buffer(stream));
      const mail = { to: envelope.rcptTo[0].address, subject, text, code: /\d{6}/.exec(text)?.[0] };
      received.push(mail);
      onMail?.(mail);
      done();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    settings: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Quarterjar <hello@quarterjar.test>',
    },
    lastMailTo: (address) => received.findLast((mail) => mail.to === address),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
