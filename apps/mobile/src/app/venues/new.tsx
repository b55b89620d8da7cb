export { NewVenueRoute as default } from '@/routes/venue-form/route';
