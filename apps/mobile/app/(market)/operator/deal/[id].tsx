export { DealScreen as default } from '@/features/operator/routes';
