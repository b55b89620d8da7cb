import { isIP } from 'node:net';
import { newEmail } from '@vqc/models';
import { cleanEmail } from '@vqc/rules';

export interface Site {
  domain: string;
  /** The owner's. */
  email: string;
}

const DOMAIN = /^(?=.{1,253}$)([a-z\d]([a-z\d-]{0,61}[a-z\d])?\.)+[a-z][a-z\d-]{0,61}[a-z\d]$/;

/** Takes `Door.Example.com`, `https://door.example.com/app` and `tür.example` alike. */
function readDomain(typed: string): string {
  const pasted = typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const url = URL.parse(/^https?:\/\//i.test(pasted) ? pasted : `https://${pasted}`);
  const domain = url?.hostname.replace(/\.$/, '') ?? '';
  if (isIP(domain) || domain.startsWith('[')) {
    throw new Error(
      `A certificate needs a domain, like door.example.com, that points to ${domain}`,
    );
  }
  // The parser drops line breaks, and would read an email as a user at a domain.
  if (!DOMAIN.test(domain) || /\s/.test(pasted) || url?.username) {
    throw new Error(`${JSON.stringify(typed)} is not a domain like door.example.com`);
  }
  if (url?.port) throw new Error(`Give ${domain} without a port: HTTPS is served on 443`);
  return domain;
}

export function readSite(domain: string, email: string): Site {
  return {
    domain: readDomain(domain),
    email: newEmail.label('EMAIL').validateSync(cleanEmail(email)),
  };
}
