export { LogScreen as default } from '@/features/operator/routes';
