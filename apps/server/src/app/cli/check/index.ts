import { reachableUrl } from '../../address';
import type { Settings } from '../../settings';
import { askHealth, type Health } from '../health';
import type { Finding } from './finding';
import { checkBackup, checkDisk, checkOpenFiles } from './machine';
import { checkAddress, checkHttps, checkMail, checkProxy, checkSockets } from './network';

function healthAt(url: string): Promise<Health | Error> {
  return askHealth(url).catch((error: Error) => error);
}

/** Prints a line for each thing that a night depends on. The command fails if one needs mending. */
export async function check(settings: Settings): Promise<void> {
  const listening = reachableUrl(settings.host, settings.port);
  const url = settings.publicUrl ?? listening;
  const [outside, inside, https, mail] = await Promise.all([
    healthAt(url),
    healthAt(listening),
    checkHttps(url),
    checkMail(settings),
  ]);
  const findings: Record<string, Finding> = {
    'Public address': checkAddress(url, outside, inside),
    HTTPS: https,
    WebSockets: await checkSockets(url, outside),
    Proxy: checkProxy(settings, outside),
    Mail: mail,
    'Open files': checkOpenFiles(inside),
    'Free disk': checkDisk(settings),
    'Last backup': checkBackup(settings),
  };
  for (const [subject, [verdict, words]] of Object.entries(findings)) {
    console.log(`${verdict.padEnd(5)} ${subject.padEnd(15)} ${words}`);
    if (verdict === 'FIX') process.exitCode = 1;
  }
}
