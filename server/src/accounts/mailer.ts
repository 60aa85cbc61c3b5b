import nodemailer from 'nodemailer';
import { z } from 'zod';
import { parseEnvironment } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

const environmentSchema = z.object({
  SMTP_URL: z.url(),
  PUBLIC_URL: z.url(),
  MAIL_FROM: z.string().optional(),
});

export function createMailer(environment: NodeJS.ProcessEnv): Mailer {
  const { SMTP_URL, PUBLIC_URL, MAIL_FROM } = parseEnvironment(environmentSchema, environment);
  const from = MAIL_FROM ?? `Mining Claims Map <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  const transport = nodemailer.createTransport(SMTP_URL);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
