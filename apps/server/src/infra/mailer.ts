import type { Logger } from 'pino';
import { SECOND } from './clock';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  /** Plain text only, so nothing that a user wrote can become markup. */
  text: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Rejects where trying again later may help. */
  send(mail: Mail): Promise<void>;
}

const TIMEOUT = 20 * SECOND;

export async function createMailer({ mail }: Settings, log: Logger): Promise<Mailer | undefined> {
  if (!mail) return undefined;
  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: mail.smtpUrl,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    socketTimeout: TIMEOUT,
  });
  return {
    async send({ to, ...content }) {
      // As an object, the address is not parsed as a list of several.
      const message = { ...content, from: mail.from, to: { name: '', address: to } };
      await transport.sendMail(message).catch((err: { command?: string; responseCode?: number }) => {
        if (err.command !== 'RCPT TO' || (err.responseCode ?? 0) < 500) throw err;
        log.warn({ err }, 'the mail server refused an address for good');
      });
    },
  };
}
