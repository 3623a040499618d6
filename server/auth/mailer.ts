import { createTransport } from 'nodemailer';

// Below the app's request timeout, so that the app receives the reason for a failure.
const SMTP_TIMEOUT_MS = 6_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(name, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}
