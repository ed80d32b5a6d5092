export { RateScreen as default } from '@/features/rating/rate-screen';
