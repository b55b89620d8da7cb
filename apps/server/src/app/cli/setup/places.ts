/** Of the service, its user and its folders. */
export const NAME = 'virtual-queue-counter';

export const SETTINGS_FILE = `/etc/${NAME}.env`;
export const CADDYFILE = '/etc/caddy/Caddyfile';
export const UNIT_DIR = '/etc/systemd/system';
export const DATA_DIR = `/var/lib/${NAME}`;
export const BACKUP_DIR = `${DATA_DIR}/backups`;
export const BACKUPS_KEPT = 14;
