export { PersonScreen as default } from '@/features/operator/routes';
