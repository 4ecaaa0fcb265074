import { createTransport } from 'nodemailer';
import { isLoopbackHost } from './addresses';
import { composeSignInMail } from './signInMail';

// Below the app's 15-second request timeout, so that the person sees the mail error.
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  /** Rejects with RecipientRejectedError if the mail server rejects the address permanently. */
  sendSignInCode(email: string, code: string): Promise<void>;
}

export class RecipientRejectedError extends Error {}

function isRecipientRejection(error: unknown): boolean {
  const {
    command,
    responseCode = 0,
    response = '',
  } = error as { command?: string; responseCode?: number; response?: string };
  // A policy refusal, such as "5.7.1 Relaying denied", is the host's fault and not the address's.
  const isPolicyRefusal = /\b5\.7\.\d|relay/i.test(response);
  return command === 'RCPT TO' && [501, 550, 551, 553].includes(responseCode) && !isPolicyRefusal;
}

/** A relay on this machine usually has a self-signed certificate, and its traffic crosses no network. */
export function getTlsOptions(smtpUrl: string): { rejectUnauthorized: boolean } {
  return { rejectUnauthorized: !isLoopbackHost(new URL(smtpUrl).hostname) };
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    tls: getTlsOptions(smtpUrl),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendSignInCode(email, code) {
      try {
        await transport.sendMail({
          from: sender,
          to: { name: '', address: email },
          ...composeSignInMail(code),
        });
      } catch (error) {
        throw isRecipientRejection(error) ? new RecipientRejectedError('RCPT TO was rejected') : error;
      }
    },
  };
}
