export { VenuesRoute as default } from '@/routes/venues/route';
