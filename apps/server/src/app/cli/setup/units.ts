import { join } from 'node:path';
import { BACKUP_DIR, BACKUPS_KEPT, NAME, SETTINGS_FILE } from './places';

/** Room for a full line of 50,000, with its page loads. */
const OPEN_FILES = 262_144;
const IN_A_HOME = /^\/(root|home)\//;

/** One word of a unit file, where % starts a specifier. */
function word(path: string): string {
  return /^[\w@+./-]+$/.test(path) ? path : JSON.stringify(path).replaceAll('%', '%%');
}

/** How both services run the command: as their own user, who can write to the data alone. */
function running(packageDir: string, command: string): string {
  const program = [process.execPath, join(packageDir, `bin/${NAME}.js`)];
  // npm may have put the SQLite driver beside the package, and nvm puts all of it in a home folder.
  const needed = [process.execPath, packageDir.replace(/(\/node_modules)\/.*/, '$1')];
  const fromHomes = needed.filter((path) => IN_A_HOME.test(path));
  return [
    `ExecStart=${program.map(word).join(' ')} ${command}`,
    `EnvironmentFile=${SETTINGS_FILE}`,
    `User=${NAME}`,
    `StateDirectory=${NAME}`,
    'StateDirectoryMode=0700',
    'NoNewPrivileges=yes',
    'PrivateTmp=yes',
    'ProtectSystem=strict',
    'ProtectHome=tmpfs',
    ...fromHomes.map((path) => `BindReadOnlyPaths=${word(path)}`),
  ].join('\n');
}

/** systemd's files, by name, for the product that is installed in `packageDir`. */
export function units(packageDir: string): Record<string, string> {
  return {
    [`${NAME}.service`]: `[Unit]
Description=Virtual Queue Counter
After=network.target
StartLimitIntervalSec=0

[Service]
${running(packageDir, 'serve')}
Restart=always
RestartSec=2
LimitNOFILE=${OPEN_FILES}

[Install]
WantedBy=multi-user.target
`,

    [`${NAME}-backup.service`]: `[Unit]
Description=Back up Virtual Queue Counter

[Service]
Type=oneshot
${running(packageDir, `backup ${BACKUP_DIR} --keep ${BACKUPS_KEPT}`)}
Nice=10
`,

    [`${NAME}-backup.timer`]: `[Unit]
Description=Back up Virtual Queue Counter every night

[Timer]
OnCalendar=*-*-* 05:30
Persistent=yes

[Install]
WantedBy=timers.target
`,
  };
}
