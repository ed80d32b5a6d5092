export { RequestScreen as default } from '@/features/selling/request-screen';
