export { ListingScreen as default } from '@/features/buying/listing-screen';
