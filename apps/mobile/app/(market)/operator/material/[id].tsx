export { MaterialScreen as default } from '@/features/operator/routes';
