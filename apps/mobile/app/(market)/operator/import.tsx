export { ImportScreen as default } from '@/features/operator/routes';
