export { VenueLayout as default } from '@/routes/venue/route';
