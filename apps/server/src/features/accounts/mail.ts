import { reachOf, SIGN_IN_CODE_MINUTES } from '@vqc/rules';
import { createTransport, type Transporter } from 'nodemailer';
import type { SignInCodes } from './codes';

export interface MailSettings {
  smtpUrl?: string;
  mailFrom?: string;
}

/** Short enough that a failure is reported before the app stops waiting at 15 s. */
const STEP_TIMEOUT_MS = 6000;
const LIFETIME = `It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`;

async function printCode(email: string, code: string): Promise<string> {
  console.log(`Sign-in code for ${email}: ${code}`);
  return `This server sends no mail, so its terminal shows the code. Ask whoever runs it. ${LIFETIME}`;
}

/** The password and the codes cross a network in the clear only if the URL asks for that. */
function needsTls(smtpUrl: string): boolean {
  const { searchParams } = new URL(smtpUrl);
  const urlDecides = searchParams.has('requireTLS') || searchParams.has('ignoreTLS', 'true');
  return !urlDecides && reachOf(smtpUrl) !== 'machine';
}

export function mailTransport(smtpUrl: string): Transporter {
  return createTransport({
    url: smtpUrl,
    requireTLS: needsTls(smtpUrl),
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
}

export function createCodeSender({ smtpUrl, mailFrom }: MailSettings): SignInCodes['send'] {
  if (!smtpUrl) return printCode;

  const transport = mailTransport(smtpUrl);
  return async (email, code) => {
    await transport.sendMail({
      from: mailFrom,
      to: { name: '', address: email },
      subject: `${code} is your sign-in code`,
      text: `Your sign-in code for Virtual Queue Counter is ${code}\n\n${LIFETIME} If you did not ask for it, ignore this mail.\n`,
    });
    return `The code is in your mail. ${LIFETIME}`;
  };
}
