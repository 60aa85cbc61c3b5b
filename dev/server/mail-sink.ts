import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface MailSink {
  /** The value for `SMTP_URL`. */
  url: string;
  close(): Promise<void>;
}

/** Decodes quoted-printable, which nodemailer uses for text that is not ASCII. */
function decodeQuotedPrintable(encoded: string): string {
  const bytes = encoded
    .replaceAll('=\r\n', '')
    .replace(/=([0-9A-F]{2})/g, (_match, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return Buffer.from(bytes, 'latin1').toString();
}

function formatMessage(message: string): string {
  const [head = '', ...paragraphs] = message.split('\r\n\r\n');
  const headers = head.split('\r\n').filter((line) => /^(To|Subject):/.test(line));
  const body = paragraphs.join('\r\n\r\n');
  const bodyText = head.includes('quoted-printable') ? decodeQuotedPrintable(body) : body;
  return ['--- Mail ---', ...headers, '', bodyText.replaceAll('\r\n', '\n')].join('\n');
}

/** Starts an SMTP server on a free loopback port. It delivers nothing, and passes each message to `print`. */
export async function startMailSink(
  print: (message: string) => void = console.log,
): Promise<MailSink> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback) {
      text(stream).then((message) => {
        print(formatMessage(message));
        callback();
      }, callback);
    },
  });
  server.on('error', (error) => print(`The mail sink failed: ${error.message}`));
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
