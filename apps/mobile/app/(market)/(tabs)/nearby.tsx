export { NearbyScreen as default } from '@/features/buying/nearby-screen';
