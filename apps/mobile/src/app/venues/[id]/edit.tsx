export { EditVenueRoute as default } from '@/routes/venue-form/route';
