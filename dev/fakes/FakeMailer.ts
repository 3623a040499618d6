import type { Mail, Mailer } from '../../server/auth/mailer';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  onSend: ((mail: Mail) => void) | null = null;

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
    this.onSend?.(mail);
  }

  getLatestCode(email: string): string {
    const code = this.sentMails.findLast(mail => mail.to === email)?.text.match(/\d{6}/)?.[0];
    if (code === undefined) {
      throw new Error(`no code was sent to ${email}`);
    }
    return code;
  }
}
