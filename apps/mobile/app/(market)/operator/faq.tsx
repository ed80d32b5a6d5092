export { FaqScreen as default } from '@/features/operator/routes';
