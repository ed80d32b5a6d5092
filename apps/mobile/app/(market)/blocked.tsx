export { BlockedScreen as default } from '@/features/account/blocked-screen';
