export { QueuesScreen as default } from '@/features/operator/routes';
