import { chromiumPath, programPath } from '../../../scripts/lib/programs.js';

const DEBIAN_PACKAGES = {
  caddy: 'caddy',
  'systemd-analyze': 'systemd',
  'firefox-esr': 'firefox-esr',
  WebKitWebDriver: 'webkit2gtk-driver',
  'xvfb-run': 'xvfb',
  xauth: 'xauth',
};

/** Installs what is missing once, before the workers start. */
export default async function installPrograms(): Promise<void> {
  await chromiumPath();
  for (const [name, debianPackage] of Object.entries(DEBIAN_PACKAGES)) {
    await programPath(name, debianPackage);
  }
}
