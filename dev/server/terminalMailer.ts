import type { Mailer } from '@fridgeside/server/services/mailer';

/** Prints each code instead of mailing it, and keeps the latest for the dev Welcome. */
export class TerminalMailer implements Mailer {
  readonly latestCodeByEmail = new Map<string, string>();

  async sendSignInCode(email: string, code: string): Promise<void> {
    this.latestCodeByEmail.set(email, code);
    console.log(`Sign-in code for ${email}: ${code}`);
  }
}
