export { PricesScreen as default } from '@/features/operator/routes';
