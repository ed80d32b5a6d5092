export { ChartsScreen as default } from '@/features/operator/routes';
