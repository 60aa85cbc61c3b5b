import { buildCodeMail } from '@mining-claims/server/accounts/challenge-mail';
import { createMailer } from '@mining-claims/server/accounts/mailer';
import { expect, onTestFinished, test } from 'vitest';
import { startMailSink } from './mail-sink';

test('prints the text that the production mailer sends over SMTP', async () => {
  const printedMessages = [];
  const sink = await startMailSink((message) => printedMessages.push(message));
  onTestFinished(() => sink.close());
  const mailer = createMailer({ SMTP_URL: sink.url, PUBLIC_URL: 'https://api.example.com' });
  const mail = buildCodeMail('prospector@example.com', 'sign-in', '012345');

  await mailer.sendMail(mail);

  expect(printedMessages).toEqual([expect.stringContaining(mail.text)]);
});
