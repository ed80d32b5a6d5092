export { ReviewScreen as default } from '@/features/selling/review-screen';
