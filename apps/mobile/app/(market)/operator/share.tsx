export { ShareScreen as default } from '@/features/operator/routes';
