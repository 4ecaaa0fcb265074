import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@fridgeside/shared/limits';

interface MailContent {
  subject: string;
  text: string;
  html: string;
}

const INSTRUCTION = `Type it in Fridgeside to sign in. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
const FOOTER = 'If you did not ask for it, ignore this mail. Nobody can sign in without the code.';

/** `code` is generated digits, so it needs no HTML escaping. */
export function composeSignInMail(code: string): MailContent {
  return {
    subject: `${code} is your Fridgeside code`,
    text: `Your code is ${code}\n\n${INSTRUCTION}\n\n${FOOTER}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="margin:0;padding:24px;font-family:-apple-system,'Segoe UI',Roboto,sans-serif">
    <div style="max-width:420px;margin:auto;padding:32px;border-radius:16px;background:#1E1E1E;color:#ECEDEE">
      <p style="margin:0 0 24px;font-size:20px;font-weight:700;color:#4F9DF5">Fridgeside</p>
      <p style="margin:0;font-size:15px">Your code is</p>
      <p style="margin:8px 0 16px;font-size:40px;font-weight:700;letter-spacing:6px">${code}</p>
      <p style="margin:0 0 24px;font-size:15px;line-height:22px">${INSTRUCTION}</p>
      <p style="margin:0;font-size:13px;line-height:18px;color:#9BA1A6">${FOOTER}</p>
    </div>
  </body>
</html>`,
  };
}
