import { createTransport } from 'nodemailer';
import { smtpOptions } from './mailer';

// A transport connects only when it sends, so these name servers without calling them.
it.each([
  ['smtp://care:secret@mail.example.com:587', true],
  ['smtp://care:secret@127.0.0.1:2525', false],
  ['smtp://relay.example.com', false],
])('%s requires TLS: %s', (url, required) => {
  const { options } = createTransport(smtpOptions(url));
  expect(options).toMatchObject({
    host: new URL(url).hostname,
    socketTimeout: 30_000,
  });
  expect(Boolean(options.requireTLS)).toBe(required);
});
