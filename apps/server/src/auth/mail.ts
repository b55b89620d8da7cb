import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export type CodeSender = (email: string, code: string) => Promise<void>;

/** Short enough that a failure is reported before the app stops waiting at 15 s. */
const STEP_TIMEOUT_MS = 6000;

export function createCodeSender({ smtpUrl, mailFrom }: Settings): CodeSender {
  if (!smtpUrl) return async (email, code) => console.log(`Sign-in code for ${email}: ${code}`);

  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return async (email, code) => {
    await transport.sendMail({
      from: mailFrom,
      to: { name: '', address: email },
      subject: `${code} is your sign-in code`,
      text: `Your sign-in code for Virtual Queue Counter is ${code}\n\nIt works once, for 10 minutes. If you did not ask for it, ignore this mail.\n`,
    });
  };
}
