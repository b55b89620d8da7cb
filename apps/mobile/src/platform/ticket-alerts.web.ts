export { browserAlerts as ticketAlerts } from '@vqc/ui/browser-alerts';
