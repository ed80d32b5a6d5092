export { RateCardScreen as default } from '@/features/buying/rate-card-screen';
