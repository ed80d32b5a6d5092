export { BoardScreen as default } from '@/features/operator/routes';
