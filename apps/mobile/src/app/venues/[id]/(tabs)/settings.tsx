export { SettingsRoute as default } from '@/routes/settings/route';
